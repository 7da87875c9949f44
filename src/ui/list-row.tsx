import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from './card';
import { Icon } from './icon';
import { Column, layout } from './layout';
import { Text } from './text';
import { TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** At the right, before the chevron. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A row of a card. It has a chevron if it opens something. */
export function ListRow({ title, subtitle, children, onPress, testID }: ListRowProps) {
  const content = (
    <>
      <Column fill>
        <Text variant="heading">{title}</Text>
        {!!subtitle && (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={rowStyles.row}>
      {content}
      <Icon glyph={ChevronRight} tone="secondary" size={16} />
    </Touchable>
  ) : (
    <View testID={testID} style={rowStyles.row}>
      {content}
    </View>
  );
}

/** For the right side of a `ListRow`. */
export function RowFigures({ main, detail }: { main: string; detail?: string }) {
  return (
    <Column style={rowStyles.side}>
      <Text variant="label" style={rowStyles.right}>
        {main}
      </Text>
      {!!detail && (
        <Text variant="detail" tone="secondary" style={rowStyles.right}>
          {detail}
        </Text>
      )}
    </Column>
  );
}

/** A name and its value. */
export function FactRow({ label, value, testID }: { label: string; value: string; testID?: string }) {
  return (
    <View accessible style={[rowStyles.row, rowStyles.fact]}>
      <Text variant="detail" tone="secondary" style={rowStyles.side}>
        {label}
      </Text>
      <Text selectable testID={testID} style={[layout.fill, rowStyles.right]}>
        {value}
      </Text>
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  fact: { gap: 16 },
  side: { maxWidth: '55%' },
  right: { textAlign: 'right' },
});
