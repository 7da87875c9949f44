import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Period } from '@/domain/quarter';
import { FEW_SALES, type Metric } from '@/domain/statistics';
import type { PropertyType } from '@/domain/transaction';
import { hasMixShifted } from '@/domain/trends/like-for-like';
import { recentPartOf } from '@/domain/trends/periods';
import { levelOf, ofType, soldIn, type SaleSet } from '@/domain/trends/sale-set';
import { changeText, describeBasis } from '@/features/charts/change';
import { TrendChart } from '@/features/charts/trend-chart';
import { useLevelText } from '@/features/charts/use-level-text';
import { useColouring, useUnitMetric } from '@/features/colouring/use-colouring-store';
import { useFilter } from '@/features/filter/use-filter-store';
import { resultOf } from '@/features/sales/results';
import { useFormat } from '@/i18n/format';
import { useLanguage, useMessages } from '@/i18n/language';
import { termMessages } from '@/i18n/messages/terms';
import { trendMessages } from '@/i18n/messages/trends';
import { placeName } from '@/i18n/place-name';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { areaChange, type Area } from './use-area';

interface MovementProps {
  /** Holds only sales of `type`. */
  area: Area;
  type: PropertyType;
  period: Period;
}

/** The like-for-like change, and a caution if the medians of `metrics` may mislead beside it. */
function useChange({ area, period }: MovementProps, metrics: Metric[]) {
  const t = useMessages(trendMessages);
  const change = useMemo(() => areaChange(area, period), [area, period]);
  if (change.percent === null) return { change, caution: t.tooFewSimilar };
  const hasShifted = metrics.some((metric) => hasMixShifted(area, metric, period, change));
  return { change, caution: hasShifted ? t.mixShifted : null };
}

const Caution = ({ text }: { text: string | null }) =>
  text !== null && (
    <Text testID="mix-caution" variant="caption" tone="caution">
      {text}
    </Text>
  );

/** The district's medians over time against its municipality's, led by the change that can be trusted. */
export function AreaTrend(props: MovementProps) {
  const { area, type, period } = props;
  const [t, terms] = [useMessages(trendMessages), useMessages(termMessages)];
  const language = useLanguage();
  const [{ metric }, filter] = [useColouring(), useFilter()];
  const { change, caution } = useChange(props, [metric]);
  const lines = useMemo(() => {
    const { district, municipality } = area;
    const whole = district && ofType(resultOf(area, filter), type);
    return {
      subjects: [{ ...area, label: placeName(district ?? municipality, language) }],
      reference: whole ? { ...whole, label: placeName(municipality, language) } : undefined,
    };
  }, [area, filter, type, language]);

  return (
    <>
      <Column gap={2}>
        <Text variant="detail" tone="secondary">
          {t.changeOf(terms.typeShort[type])}
        </Text>
        {change.percent !== null && (
          <>
            <Text testID="area-change" variant="figure">
              {changeText(change)}
            </Text>
            <Text variant="caption" tone="secondary">
              {describeBasis(period, change.count, language)}
            </Text>
          </>
        )}
        <Caution text={caution} />
      </Column>
      <TrendChart {...lines} metric={metric} period={period} />
    </>
  );
}

/** In a moving market, the period's median is not today's. */
export function RecentMedians(props: MovementProps) {
  const { area, type, period } = props;
  const [t, terms, styles] = [useMessages(trendMessages), useMessages(termMessages), useStyles()];
  const { caution } = useChange(props, ['priceYen', useUnitMetric()]);
  const recentPart = recentPartOf(period);
  const recent = recentPart && soldIn(area, recentPart);
  if (!recent || recent.rows.length < FEW_SALES) return null;
  return (
    <Column gap={4} style={styles.parted}>
      <Text variant="detail" tone="secondary">
        {t.medianOf(terms.typeShort[type])}
      </Text>
      <Row align="flex-start">
        <Medians label={t.lately} set={recent} testID="recent-median" />
        <Medians label={t.wholePeriod} set={area} testID="period-median" />
      </Row>
      <Caution text={caution} />
    </Column>
  );
}

function Medians({ label, set, testID }: { label: string; set: SaleSet; testID: string }) {
  const [textOf, unitMetric, { per }] = [useLevelText(), useUnitMetric(), useFormat()];
  const total = textOf(levelOf(set, 'priceYen'));
  return (
    <Column fill accessible>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text testID={testID} variant="title">
        {total.median}
      </Text>
      <Text variant="caption" tone="secondary">
        {`${textOf(levelOf(set, unitMetric), per[unitMetric]).median} · ${total.count}`}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  parted: { paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.hairline },
}));
