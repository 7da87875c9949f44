import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { G, Line, Text, type TextProps } from 'react-native-svg';
import { typeScale, useTheme } from '@/ui/theme';

/** As the rest of the web app's text: a browser's default for SVG has serifs. */
const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, sans-serif',
});
const LABEL_GAP = 6;

/** Roughly, in points: SVG text cannot be measured before it is drawn. */
export const labelWidth = (label: string): number =>
  label.replace(/[\u3000-\u9fff]/g, '00').length * typeScale.tick.fontSize * 0.57;

/** The room that a value axis needs at the left. */
export const axisWidth = (labels: readonly string[]): number =>
  Math.max(...labels.map(labelWidth)) + LABEL_GAP + 2;

interface ChartFrameProps {
  /** The chart in words. */
  description: string;
  height: number;
  testID: string;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as its place. */
export function ChartFrame({ description, height, testID, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID={testID}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel(props: TextProps) {
  const { fontSize } = typeScale.tick;
  return (
    <Text
      fill={useTheme().secondary}
      fontSize={fontSize}
      fontFamily={FONT_FAMILY}
      textAnchor="middle"
      {...props}
    />
  );
}

interface ValueAxisProps {
  ticks: { y: number; label: string }[];
  left: number;
  right: number;
}

/** Grid lines, labelled at the left. */
export function ValueAxis({ ticks, left, right }: ValueAxisProps) {
  const { hairline } = useTheme();
  return ticks.map(({ y, label }) => (
    <G key={label}>
      <Line x1={left} x2={right} y1={y} y2={y} stroke={hairline} strokeWidth={0.75} />
      <ChartLabel x={left - LABEL_GAP} y={y + 4} textAnchor="end">
        {label}
      </ChartLabel>
    </G>
  ));
}
