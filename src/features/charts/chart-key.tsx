import { symbol, symbolCircle, symbolDiamond, symbolSquare, symbolTriangle } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

const MARKERS = [symbolCircle, symbolSquare, symbolTriangle, symbolDiamond].map((type) =>
  symbol(type, 30)()!,
);
const SWATCH = { width: 18, height: 12 };

export const BAND_OPACITY = 0.2;
export const REFERENCE_DASHES = '4 3';

interface MarkerProps {
  /** The position of its series. */
  index: number;
  x: number;
  y: number;
  isHollow?: boolean;
}

export function Marker({ index, x, y, isHollow }: MarkerProps) {
  const { series, card } = useTheme();
  return (
    <Path
      d={MARKERS[index]}
      transform={`translate(${x} ${y})`}
      fill={isHollow ? card : series[index]}
      stroke={series[index]}
      strokeWidth={1.5}
    />
  );
}

const Swatch = ({ children }: { children: ReactNode }) => (
  <View aria-hidden>
    <Svg {...SWATCH}>{children}</Svg>
  </View>
);

const ACROSS = { x2: SWATCH.width, y1: SWATCH.height / 2, y2: SWATCH.height / 2 };

export const SeriesSwatch = ({ index }: { index: number }) => (
  <Swatch>
    <Line {...ACROSS} stroke={useTheme().series[index]} strokeWidth={2} />
    <Marker index={index} x={SWATCH.width / 2} y={SWATCH.height / 2} />
  </Swatch>
);

export const ReferenceSwatch = () => (
  <Swatch>
    <Line {...ACROSS} stroke={useTheme().secondary} strokeWidth={1.5} strokeDasharray={REFERENCE_DASHES} />
  </Swatch>
);

export const FillSwatch = ({ colour, opacity }: { colour: string; opacity?: number }) => (
  <Swatch>
    <Rect {...SWATCH} rx={2} fill={colour} fillOpacity={opacity} stroke={useTheme().hairline} />
  </Swatch>
);

/** One entry of a chart's key. `children` is its swatch. */
export function KeyEntry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap={4} style={layout.shrink}>
      {children}
      <Text variant="caption" tone="secondary" style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
}
