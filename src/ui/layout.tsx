import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  /** Points between children. */
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap, alignItems: align }, fill && layout.fill, style]} />;
}

export function Row({ gap = 8, align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Column {...props} gap={gap} align={align} style={[layout.row, wrap && layout.wrap, style]} />;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  centredText: { textAlign: 'center' },
  /** Lets touches through to what lies beneath, but for those on its children. */
  passThrough: { pointerEvents: 'box-none' },
});
