import { range as steps } from 'd3-array';
import { scaleLinear, scaleLog } from 'd3-scale';
import { area } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { YenRange } from '@/domain/estimate/price-answer';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { answerMessages } from '@/i18n/messages/price-check';
import { Text } from '@/ui/text';
import { radius, themedStyles, useTheme } from '@/ui/theme';

/** In standard deviations: where an 80% range ends, and where the picture does. */
const [RANGE_END, PICTURE_END] = [1.2816, 3];
const MARKS = [-RANGE_END, 0, RANGE_END];
/** In points. */
const [HEIGHT, TOP, DOT_RADIUS, TICK_WIDTH] = [76, 10, 6, 80];
const BASE = HEIGHT - DOT_RADIUS - 1;

export interface PriceCurveProps {
  priceYen: number;
  range: YenRange;
  askingYen: number | null;
}

/** Likely prices as a hill with its middle 80% filled, and the asking price as a pin. Only the pin ever moves. */
export function PriceCurve({ priceYen, range: { low, high }, askingYen }: PriceCurveProps) {
  const [t, format, theme, styles] = [useMessages(answerMessages), useFormat(), useTheme(), useStyles()];
  const [width, setWidth] = useState(0);
  const [flagWidth, setFlagWidth] = useState(0);

  const x = scaleLinear([-PICTURE_END, PICTURE_END], [DOT_RADIUS + 1, width - DOT_RADIUS - 1]).clamp(true);
  const hill = area<number>(x, BASE, (deviation) => BASE - (BASE - TOP) * Math.exp(-(deviation ** 2) / 2));
  const hillTo = (end: number) => hill(steps(-30, 31).map((step) => (step * end) / 30))!;
  // Rounding can bring an end of the range onto the estimate, which a scale cannot take.
  const deviationOf = scaleLog([Math.min(low, priceYen - 1), priceYen, Math.max(high, priceYen + 1)], MARKS);
  const asking = askingYen && deviationOf(askingYen);
  const flag = askingYen && t.askingMark(askingYen);
  const description = [
    `${t.estimate} ${format.yenShort(priceYen)}`,
    `${t.range} ${format.range(format.yenShort(low), format.yenShort(high))}`,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={format.list(flag ? [...description, flag] : description)}
      onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
    >
      <View style={styles.flagRow}>
        {asking !== null && (
          <View
            testID="asking-flag"
            onLayout={({ nativeEvent }) => setFlagWidth(nativeEvent.layout.width)}
            style={[
              styles.flag,
              { left: Math.max(0, Math.min(x(asking) - flagWidth / 2, width - flagWidth)) },
            ]}
          >
            <Text variant="label" style={styles.flagText}>
              {asking < -PICTURE_END ? `← ${flag}` : asking > PICTURE_END ? `${flag} →` : flag}
            </Text>
          </View>
        )}
      </View>
      <Svg width={width} height={HEIGHT}>
        <Path d={hillTo(PICTURE_END)} fill={theme.field} />
        <Path d={hillTo(RANGE_END)} fill={theme.accent} fillOpacity={0.35} />
        <Line x1={0} x2={width} y1={BASE} y2={BASE} stroke={theme.hairline} />
        <Line
          x1={x(-RANGE_END)}
          x2={x(RANGE_END)}
          y1={BASE}
          y2={BASE}
          stroke={theme.accent}
          strokeWidth={3}
        />
        <Line
          x1={x(0)}
          x2={x(0)}
          y1={TOP}
          y2={BASE}
          stroke={theme.accent}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        {asking !== null && (
          <>
            <Line x1={x(asking)} x2={x(asking)} y1={0} y2={BASE} stroke={theme.text} strokeWidth={2} />
            <Circle
              cx={x(asking)}
              cy={BASE}
              r={DOT_RADIUS}
              fill={theme.text}
              stroke={theme.card}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
      <View style={styles.tickRow}>
        {[low, priceYen, high].map((yen, index) => (
          <Text
            key={index}
            variant="caption"
            tone="secondary"
            allowFontScaling={false}
            style={[styles.tick, { left: x(MARKS[index]!) - TICK_WIDTH / 2 }]}
          >
            {format.yenTick(yen)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  flagRow: { minHeight: 27, alignItems: 'flex-start' },
  flag: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.field / 2,
    backgroundColor: theme.text,
  },
  flagText: { color: theme.card },
  tickRow: { height: 17 },
  tick: { position: 'absolute', width: TICK_WIDTH, textAlign: 'center' },
}));
