import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';
import { Line, Rect } from 'react-native-svg';
import type { Metric } from '@/domain/statistics';
import { HISTOGRAM_SALES, histogramOf, type Bin, type Histogram } from '@/domain/trends/histogram';
import { levelOf, type SaleSet } from '@/domain/trends/sale-set';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { termMessages } from '@/i18n/messages/terms';
import { trendMessages } from '@/i18n/messages/trends';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { axisWidth, ChartFrame, ChartLabel, labelWidth, ValueAxis } from './chart-frame';
import { FillSwatch, KeyEntry, REFERENCE_DASHES, ReferenceSwatch } from './chart-key';
import { useLevelText } from './use-level-text';

const PLOT = { top: 8, bottom: 138, height: 158, rightMargin: 20 };
const TICKS = 3;
const BAR_OPACITY = 0.5;

export function HistogramChart({ set, metric }: { set: SaleSet; metric: Metric }) {
  const [t, common, terms] = [
    useMessages(trendMessages),
    useMessages(commonMessages),
    useMessages(termMessages),
  ];
  const [format, theme] = [useFormat(), useTheme()];
  const [histogram, level] = useMemo(() => [histogramOf(set, metric), levelOf(set, metric)], [set, metric]);
  const text = useLevelText()(level);
  if (!histogram || !level.quartiles) {
    return (
      <Text variant="detail" tone="secondary">
        {t.noHistogram(HISTOGRAM_SALES, level.count)}
      </Text>
    );
  }

  const { median, isAtMost } = level.quartiles;
  const title = t.spreadOf(terms.metric[metric], text.count);
  const spanOf = ({ from, to }: Bin) =>
    to === Infinity
      ? common.orMore(format.yenShort(from))
      : format.range(format.yenShort(from), format.yenShort(to));
  const inWords = histogram.bins.map((bin) => `${spanOf(bin)}: ${common.sales(bin.count)}`);
  const outliers = histogram.bins.find(({ to }) => to === Infinity);
  return (
    <Column gap={6}>
      <Text variant="label">{title}</Text>
      <ChartFrame testID="histogram" description={[title, ...inWords].join('; ')} height={PLOT.height}>
        {(width) => <HistogramPlot histogram={histogram} median={median} width={width} />}
      </ChartFrame>
      <Row wrap gap={0} style={{ columnGap: 12 }}>
        <KeyEntry label={`${terms.statistic.median} ${text.median}`}>
          <ReferenceSwatch />
        </KeyEntry>
        {outliers && (
          <KeyEntry label={spanOf(outliers)}>
            <FillSwatch colour={theme.secondary} opacity={BAR_OPACITY} />
          </KeyEntry>
        )}
      </Row>
      <Text variant="caption" tone="secondary">
        {[t.halfWithin(text.middleHalf), isAtMost && t.capped].filter(Boolean).join(' ')}
      </Text>
    </Column>
  );
}

function HistogramPlot({
  histogram,
  median,
  width,
}: {
  histogram: Histogram;
  median: number;
  width: number;
}) {
  const [format, theme] = [useFormat(), useTheme()];
  const { bins, binWidth } = histogram;
  const edges = [bins[0]!.from, ...bins.map(({ to }) => to)].filter(Number.isFinite);
  const y = scaleLinear([0, max(bins, ({ count }) => count)!], [PLOT.bottom, PLOT.top]).nice(TICKS);
  const ticks = y
    .ticks(TICKS)
    .filter(Number.isInteger)
    .map((count) => ({ y: y(count), label: format.number(count) }));
  const [left, right] = [axisWidth(ticks.map(({ label }) => label)), width - PLOT.rightMargin];
  const x = scaleLinear([edges[0]!, edges[0]! + bins.length * binWidth], [left, right]);
  const barWidth = (right - left) / bins.length;
  const labels = format.yenTicks(edges);
  const labelEvery = Math.ceil((max(labels, labelWidth)! + 6) / barWidth);

  return (
    <>
      <ValueAxis ticks={ticks} left={left} right={right} />
      {bins.map(({ from, to, count }) => (
        <Rect
          key={from}
          x={x(from) + 0.5}
          y={y(count)}
          width={barWidth - 1}
          height={PLOT.bottom - y(count)}
          fill={to === Infinity ? theme.secondary : theme.series[0]}
          opacity={BAR_OPACITY}
        />
      ))}
      <Line
        x1={x(median)}
        x2={x(median)}
        y2={PLOT.bottom}
        stroke={theme.text}
        strokeWidth={1.5}
        strokeDasharray={REFERENCE_DASHES}
      />
      {edges.map(
        (edge, index) =>
          Math.round(edge / binWidth) % labelEvery === 0 && (
            <ChartLabel key={edge} x={Math.max(x(edge), labelWidth(labels[index]!) / 2)} y={PLOT.height - 5}>
              {labels[index]}
            </ChartLabel>
          ),
      )}
    </>
  );
}
