import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FEW_SALES } from '@/domain/statistics';
import { formats } from '@/i18n/format';
import { radius, themes, TOUCH_SIZE, typeScale } from '@/ui/theme';

/** Any larger, and neighbouring pins would overlap. */
const MAX_FONT_SCALE = 1.3;

/** A pin's count, in the middle of a target large enough for a thumb. */
export const PinFace = memo(function PinFace({ count, isMerged }: { count: number; isMerged: boolean }) {
  const isFew = count < FEW_SALES;
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.pill, isMerged && styles.merged, isFew && styles.few]}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.count, isFew && styles.fewCount]}>
          {formats.en.number(count)}
        </Text>
      </View>
    </View>
  );
});

// Pins stand on the ramp's colours, which are the same in the dark.
const { card, text, scrim } = themes.light;

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  pill: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: scrim,
    backgroundColor: card,
  },
  merged: { minWidth: 24, minHeight: 24, borderWidth: 2, borderColor: text },
  few: { minWidth: 18, minHeight: 18, paddingHorizontal: 0, opacity: 0.75 },
  count: { ...typeScale.tick, fontWeight: '700', fontVariant: ['tabular-nums'], color: text },
  fewCount: { fontWeight: '400' },
});
