import { extent, max } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { TrendPoint } from '@/domain/trends/trend';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { useTheme } from '@/ui/theme';
import { axisWidth, ValueAxis } from './chart-frame';
import { BAND_OPACITY, Marker, REFERENCE_DASHES } from './chart-key';
import type { Series, Trends } from './series';
import { CountBars, TimeAxis } from './trend-axes';

/** From the top, in points. */
const PRICES = { top: 8, bottom: 148 };
const COUNTS = { top: 172, bottom: 196 };
export const TREND_HEIGHT = 228;
const RIGHT_MARGIN = 10;
const TICKS = 4;
/** The axis spans at least this share of its top, so that a flat market looks flat. */
const LEAST_SPAN = 0.25;
export const FILLING_OPACITY = 0.55;

function priceScale({ series, reference }: Trends): ScaleLinear<number, number> {
  const quartilesOf = ({ points }: Series) => points.flatMap(({ quartiles }) => quartiles ?? []);
  const medians = [...series, ...(reference ? [reference] : [])]
    .flatMap(quartilesOf)
    .map(({ median }) => median);
  const band = series.length === 1 ? quartilesOf(series[0]!).flatMap(({ low, high }) => [low, high]) : [];
  const [low = 0, high = 0] = extent([...medians, ...band]);
  const padding = Math.max(0, high * LEAST_SPAN - (high - low)) / 2;
  return scaleLinear([low - padding, high + padding], [PRICES.bottom, PRICES.top]).nice(TICKS);
}

/** Medians above and counts beneath. A single series has its middle half too. */
export function TrendPlot({ trends, width }: { trends: Trends; width: number }) {
  const [common, theme, format] = [useMessages(commonMessages), useTheme(), useFormat()];
  const { steps, series, reference, fillingFrom } = trends;
  const y = priceScale(trends);
  const labels = format.yenTicks(y.ticks(TICKS));
  const mostSales = max(series, ({ points }) => max(points, ({ count }) => count))!;
  const [left, right] = [axisWidth([...labels, common.sales(mostSales)]), width - RIGHT_MARGIN];
  /** Step `i` is centred on `x(i)`. */
  const x = scaleLinear([-0.5, steps.length - 0.5], [left, right]);
  const bandWidth = Math.min(24, (x(1) - x(0)) * 0.7);
  const medianLine = line<TrendPoint>()
    .defined(({ quartiles }) => quartiles !== null)
    .x((_, step) => x(step))
    .y(({ quartiles }) => y(quartiles!.median));
  const drawn = ({ points }: Series) =>
    points.flatMap(({ quartiles }, step) => (quartiles ? [{ ...quartiles, step }] : []));

  return (
    <>
      {fillingFrom < steps.length && (
        <Rect
          x={x(fillingFrom - 0.5)}
          width={right - x(fillingFrom - 0.5)}
          height={COUNTS.bottom}
          fill={theme.field}
          opacity={FILLING_OPACITY}
        />
      )}
      <ValueAxis
        ticks={y.ticks(TICKS).map((tick, index) => ({ y: y(tick), label: labels[index]! }))}
        left={left}
        right={right}
      />
      {series.length === 1 &&
        drawn(series[0]!).map(({ step, low, high }) => (
          <Rect
            key={step}
            x={x(step) - bandWidth / 2}
            y={y(high)}
            width={bandWidth}
            height={y(low) - y(high)}
            rx={2}
            fill={theme.series[0]}
            opacity={BAND_OPACITY}
          />
        ))}
      {reference && (
        <G stroke={theme.secondary} strokeWidth={1.5} fill="none">
          <Path d={medianLine(reference.points) ?? ''} strokeDasharray={REFERENCE_DASHES} />
          {drawn(reference).map(({ step, median }) => (
            <Circle key={step} cx={x(step)} cy={y(median)} r={0.75} />
          ))}
        </G>
      )}
      {series.map((each, index) => (
        <G key={index}>
          <Path d={medianLine(each.points) ?? ''} stroke={theme.series[index]} strokeWidth={2} fill="none" />
          {drawn(each).map(({ step, median }) => (
            <Marker key={step} index={index} x={x(step)} y={y(median)} isHollow={step >= fillingFrom} />
          ))}
        </G>
      ))}
      <CountBars series={series} x={x} y={scaleLinear([0, mostSales], [COUNTS.bottom, COUNTS.top])} />
      <TimeAxis trends={trends} x={x} top={COUNTS.bottom} />
    </>
  );
}
