import type { ReactNode } from 'react';
import { FEW_SALES } from '@/domain/statistics';
import { useMessages } from '@/i18n/language';
import { trendMessages } from '@/i18n/messages/trends';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { BAND_OPACITY, FillSwatch, KeyEntry } from './chart-key';
import type { Trends } from './series';
import { FILLING_OPACITY } from './trend-plot';

interface TrendKeyProps {
  trends: Trends;
  lines: { label: string; swatch: ReactNode }[];
}

/** Explains only the marks that the chart has. */
export function TrendKey({ trends: { series, steps, fillingFrom }, lines }: TrendKeyProps) {
  const [t, theme] = [useMessages(trendMessages), useTheme()];
  const points = series.flatMap((each) => each.points);
  const notes = [
    points.some(({ quartiles, isPartial }) => !quartiles && !isPartial) && t.gaps(FEW_SALES),
    points.some(({ isPartial }) => isPartial) && t.unloadedGaps,
    points.some(({ quartiles }) => quartiles?.isAtMost) && t.capped,
  ].filter(Boolean);
  return (
    <>
      <Row wrap gap={0} style={{ columnGap: 12 }}>
        {lines.map(({ label, swatch }, index) => (
          <KeyEntry key={index} label={label}>
            {swatch}
          </KeyEntry>
        ))}
        {series.length === 1 && (
          <KeyEntry label={t.middleHalf}>
            <FillSwatch colour={theme.series[0]!} opacity={BAND_OPACITY} />
          </KeyEntry>
        )}
        {fillingFrom < steps.length && (
          <KeyEntry label={t.stillFilling}>
            <FillSwatch colour={theme.field} opacity={FILLING_OPACITY} />
          </KeyEntry>
        )}
      </Row>
      {notes.length > 0 && (
        <Text variant="caption" tone="secondary">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}
