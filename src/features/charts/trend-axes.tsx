import { groups, mean, range } from 'd3-array';
import type { ScaleLinear } from 'd3-scale';
import { G, Line, Rect } from 'react-native-svg';
import { quarterNumberOf, yearOf } from '@/domain/quarter';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { trendMessages } from '@/i18n/messages/trends';
import { useTheme } from '@/ui/theme';
import { ChartLabel, labelWidth, ValueAxis } from './chart-frame';
import type { Series, Trends } from './series';

type Scale = ScaleLinear<number, number>;

const LINE_HEIGHT = 14;

/** The sales behind each point. Each bar has its number if all fit; otherwise the axis gives the highest. */
export function CountBars({ series, x, y }: { series: Series[]; x: Scale; y: Scale }) {
  const [t, theme, format] = [useMessages(trendMessages), useTheme(), useFormat()];
  const [[left = 0, right = 0], [, most = 0]] = [x.range(), y.domain()];
  const { sales } = useMessages(commonMessages);
  const stepWidth = x(1) - x(0);
  const barWidth = Math.min(24, stepWidth * 0.7) / series.length;
  const isNumbered = series.length === 1 && labelWidth(format.number(most)) + 2 < stepWidth;
  const ticks = isNumbered
    ? [{ y: y(0), label: t.sales }]
    : [
        { y: y(0), label: '0' },
        { y: y(most), label: sales(most) },
      ];
  return (
    <>
      <ValueAxis ticks={ticks} left={left} right={right} />
      {series.flatMap(({ points }, index) =>
        points.map(({ count, isPartial }, step) => (
          <G key={`${index} ${step}`}>
            {!isPartial && (
              <Rect
                x={x(step) + (index - series.length / 2) * barWidth}
                y={y(count)}
                width={barWidth}
                height={y(0) - y(count)}
                fill={theme.series[index]}
                opacity={0.65}
              />
            )}
            {(isNumbered || isPartial) && (
              <ChartLabel x={x(step)} y={y(isPartial ? 0 : count) - 3}>
                {isPartial ? '?' : format.number(count)}
              </ChartLabel>
            )}
          </G>
        )),
      )}
    </>
  );
}

/** Years, and above them the quarters of each step where there is room. */
export function TimeAxis({ trends: { steps }, x, top }: { trends: Trends; x: Scale; top: number }) {
  const { hairline } = useTheme();
  const quarters = steps.map(({ from, to }) =>
    from === to ? `Q${quarterNumberOf(from)}` : `Q${quarterNumberOf(from)}–${quarterNumberOf(to)}`,
  );
  const hasRoom = quarters.every((label) => labelWidth(label) + 2 < x(1) - x(0));
  const yearsY = top + LINE_HEIGHT * (hasRoom ? 2 : 1);
  return (
    <>
      {hasRoom &&
        quarters.map((label, step) => (
          <ChartLabel key={step} x={x(step)} y={top + LINE_HEIGHT}>
            {label}
          </ChartLabel>
        ))}
      {groups(range(steps.length), (step) => yearOf(steps[step]!.from)).map(([year, its]) => (
        <G key={year}>
          <Line x1={x(its[0]! - 0.5)} x2={x(its[0]! - 0.5)} y1={top} y2={top + 4} stroke={hairline} />
          <ChartLabel x={x(mean(its)!)} y={yearsY}>
            {String(year)}
          </ChartLabel>
        </G>
      ))}
    </>
  );
}
