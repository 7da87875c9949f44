import { useMemo, useState } from 'react';
import { isStillFilling, type Period } from '@/domain/quarter';
import { FEW_SALES, type Metric } from '@/domain/statistics';
import { stepsOf, type Interval } from '@/domain/trends/periods';
import { isSteady, type TrendPoint } from '@/domain/trends/trend';
import { useMeta } from '@/features/app-state/use-meta';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { termMessages } from '@/i18n/messages/terms';
import { trendMessages } from '@/i18n/messages/trends';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useChartChoices } from './chart-choices';
import { ChartFrame } from './chart-frame';
import { ReferenceSwatch, SeriesSwatch } from './chart-key';
import { FigureTable } from './figure-table';
import { seriesOf, stepName, type Subject, type Trends } from './series';
import { TrendKey } from './trend-key';
import { TREND_HEIGHT, TrendPlot } from './trend-plot';
import { useLevelText } from './use-level-text';

interface TrendChartProps {
  subjects: Subject[];
  reference?: Subject;
  metric: Metric;
  period: Period;
}

/** Unless an interval is chosen: by quarter if every subject has the sales for it. */
function useTrends(
  { subjects, reference, metric, period }: TrendChartProps,
  chosen: Interval | 'auto',
): Trends {
  const newest = useMeta().meta?.newestQuarter ?? period.to;
  return useMemo(() => {
    const quarters = stepsOf(period, 'quarter');
    const isBusy = (subject: Subject) => isSteady(seriesOf(subject, metric, quarters).points);
    const interval = chosen !== 'auto' ? chosen : subjects.every(isBusy) ? 'quarter' : 'year';
    const steps = stepsOf(period, interval);
    return {
      interval,
      steps,
      fillingFrom: steps.filter(({ to }) => !isStillFilling(to, newest)).length,
      series: subjects.map((subject) => seriesOf(subject, metric, steps)),
      reference: reference && seriesOf(reference, metric, steps),
    };
  }, [subjects, reference, metric, period, chosen, newest]);
}

/** Medians over time, as a chart, as a table and in words. */
export function TrendChart(props: TrendChartProps) {
  const [t, format, textOf] = [useMessages(trendMessages), useFormat(), useLevelText()];
  const title = useMessages(termMessages).measure('median', props.metric);
  const [{ interval: chosen }, choose] = useChartChoices();
  const [showsTable, setShowsTable] = useState(false);
  const trends = useTrends(props, chosen);
  const { interval, steps, series, reference, fillingFrom } = trends;
  const otherInterval = interval === 'year' ? 'quarter' : 'year';

  const columns = [
    ...series.map((each, index) => ({ ...each, swatch: <SeriesSwatch index={index} /> })),
    ...(reference ? [{ ...reference, swatch: <ReferenceSwatch /> }] : []),
  ];
  function cellOf(point: TrendPoint): string[] {
    const { median, middleHalf, count } = textOf(point);
    return point.quartiles ? [median, middleHalf, count] : [median, point.isPartial ? t.notLoaded : count];
  }
  const rows = steps.map((step, index) => ({
    testID: 'trend-step',
    label: stepName(step, interval, format) + (index >= fillingFrom ? ` · ${t.stillFilling}` : ''),
    cells: columns.map(({ points }) => cellOf(points[index]!)),
  }));
  const inWords = series.map(({ label, points }, column) => {
    const drawn = rows.filter((_, step) => points[step]!.quartiles);
    const ends = drawn.filter((_, index) => index === 0 || index === drawn.length - 1);
    return format.list([label, ...ends.map((row) => `${row.label}: ${row.cells[column]![0]}`)]);
  });

  return (
    <Column gap={6}>
      <Text variant="label">{title}</Text>
      {series.some(({ points }) => points.some(({ quartiles }) => quartiles)) ? (
        <>
          <ChartFrame testID="trend-chart" description={[title, ...inWords].join('; ')} height={TREND_HEIGHT}>
            {(width) => <TrendPlot trends={trends} width={width} />}
          </ChartFrame>
          <TrendKey trends={trends} lines={columns} />
        </>
      ) : (
        <Text variant="detail" tone="secondary">
          {t.noTrend(FEW_SALES)}
        </Text>
      )}
      <Row wrap style={{ justifyContent: 'space-between', margin: -8, marginTop: -4 }}>
        <Button
          kind="plain"
          label={showsTable ? t.hideTable : t.showTable}
          aria-expanded={showsTable}
          onPress={() => setShowsTable(!showsTable)}
        />
        <Button
          kind="plain"
          label={t.by[otherInterval]}
          onPress={() => choose({ interval: otherInterval })}
        />
      </Row>
      {showsTable && <FigureTable label={title} corner={t.tableHelp} columns={columns} rows={rows} />}
    </Column>
  );
}
