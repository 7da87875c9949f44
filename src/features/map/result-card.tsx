import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Legend } from '@/features/colouring/legend';
import { useColouring, useColouringStore } from '@/features/colouring/use-colouring-store';
import type { Shading } from '@/features/colouring/use-shading';
import { useCountText } from '@/features/sales/use-count-text';
import { useResultNotes } from '@/features/sales/use-result-notes';
import type { Results } from '@/features/sales/use-results';
import { useScopeCaptions } from '@/features/sales/use-scope-captions';
import { WidenPeriodButton } from '@/features/sales/widen-period-button';
import { openFromMap } from '@/features/shell/navigation';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { mapMessages } from '@/i18n/messages/map';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, themedStyles, TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { MapFooter } from './map-footer';
import { useSearchedCodes } from './use-search-store';

export function ResultCard({ results, shading }: { results: Results; shading: Shading | null }) {
  const [t, common] = [useMessages(mapMessages), useMessages(commonMessages)];
  const styles = useStyles();
  const hasSearched = useSearchedCodes().length > 0;
  const { load, municipalities } = results;
  const hasNoSales = municipalities.every(({ sales }) => sales.rowCount === 0);
  const notes = useResultNotes(load, municipalities);

  return (
    <View style={layout.passThrough}>
      <View style={styles.card}>
        <Row>
          {hasSearched ? (
            <ResultCount results={results} />
          ) : (
            <Text variant="detail" tone="secondary" style={layout.fill}>
              {t.hint}
            </Text>
          )}
          <Button label={common.checkPrice} onPress={() => openFromMap('/check')} testID="open-price-check" />
        </Row>
        {!!notes && (
          <Text testID="result-notes" variant="caption" tone="secondary">
            {notes}
          </Text>
        )}
        {!!notes && hasNoSales && <WidenPeriodButton load={load} />}
        {shading && <Legend shading={shading} action={shading.isCrowded && <QuantileOffer />} />}
      </View>
      <MapFooter />
    </View>
  );
}

function ResultCount({ results: { load, count } }: { results: Results }) {
  return (
    <Touchable
      onPress={() => openFromMap('/ranking')}
      style={[layout.fill, useStyles().count]}
      testID="open-ranking"
    >
      <Row gap={2}>
        <Text testID="result-count" aria-live="polite" variant="heading" style={layout.shrink}>
          {useCountText(count, load)}
        </Text>
        <Icon glyph={ChevronRight} tone="secondary" size={16} />
      </Row>
      <Text variant="caption" tone="secondary">
        {useScopeCaptions(load.period).join('\n')}
      </Text>
    </Touchable>
  );
}

function QuantileOffer() {
  const t = useMessages(mapMessages);
  const colouring = useColouring();
  const choose = useColouringStore((state) => state.choose);
  return (
    <Button
      kind="plain"
      label={t.useQuantiles}
      onPress={() => choose({ ...colouring, scaleType: 'quantile' })}
      style={useStyles().offer}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.sheet,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  count: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  // Keeps its full target without making the legend's title row any taller.
  offer: { marginVertical: -13, marginRight: -8 },
}));
