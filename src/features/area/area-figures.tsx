import { FEW_SALES } from '@/domain/statistics';
import { useColouring } from '@/features/colouring/use-colouring-store';
import { useCountText } from '@/features/sales/use-count-text';
import type { SalesLoad } from '@/features/sales/use-sales';
import { useScopeCaptions } from '@/features/sales/use-scope-captions';
import { useStatisticText } from '@/features/sales/use-statistic-text';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { termMessages } from '@/i18n/messages/terms';
import { Figure } from '@/ui/figure';
import { Column, layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Area } from './use-area';

export function AreaCount({ count, load, testID }: { count: number; load: SalesLoad; testID: string }) {
  return (
    <Column>
      <Text testID={testID} variant="heading">
        {useCountText(count, load)}
      </Text>
      <Row wrap gap={0} style={{ columnGap: 10 }}>
        {useScopeCaptions(load.period).map((note) => (
          <Text key={note} variant="caption" tone="secondary" style={layout.shrink}>
            {note}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** The statistics of the metric that the map is coloured by. */
export function AreaFigures({ area }: { area: Area }) {
  const [t, terms] = [useMessages(areaMessages), useMessages(termMessages)];
  const { metric } = useColouring();
  const textOf = useStatisticText();
  return (
    <>
      <Figure
        large
        label={terms.measure('avg', metric)}
        value={textOf(area, metric, 'avg')}
        testID="area-avg"
      />
      <Row wrap align="flex-start" style={{ justifyContent: 'space-between' }}>
        {(['min', 'median', 'max'] as const).map((statistic) => (
          <Figure
            key={statistic}
            label={terms.statistic[statistic]}
            value={textOf(area, metric, statistic)}
            testID={`area-${statistic}`}
          />
        ))}
      </Row>
      {area.rows.length < FEW_SALES && (
        <Text variant="caption" tone="caution">
          {t.fewSales}
        </Text>
      )}
    </>
  );
}
