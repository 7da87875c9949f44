import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, typeScale } from './theme';

export type Tone = 'text' | 'secondary' | 'accent' | 'onAccent' | 'danger' | 'caution';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
}

/** Beyond this, the floating controls would cover the map. */
const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.tabular, styles[variant], useTones()[tone], style]}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, tabular: { fontVariant: ['tabular-nums'] } });

const useTones = themedStyles((theme) => ({
  text: { color: theme.text },
  secondary: { color: theme.secondary },
  accent: { color: theme.accent },
  onAccent: { color: theme.onAccent },
  danger: { color: theme.danger },
  caution: { color: theme.caution },
}));
