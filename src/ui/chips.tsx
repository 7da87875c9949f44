import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { radius, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  selected: boolean;
  /** Over the map. */
  floating?: boolean;
}

export function Chip({ label, selected, floating, role = 'checkbox', ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} role={role} aria-checked={selected} style={styles.target}>
      <View style={[styles.chip, floating && styles.floating, selected && styles.selected]}>
        <Text variant="detail" tone={selected ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A set of options under one name. */
export interface ChoiceProps<T> {
  /** The group's name, for screen readers. */
  label: string;
  options: readonly T[];
  labelOf: (option: T) => string;
}

interface ChipGroupProps<T> extends ChoiceProps<T> {
  selected: readonly T[];
  /** Gets the chosen options in the order of `options`. */
  onChange: (selected: T[]) => void;
  floating?: boolean;
}

export function ChipGroup<T extends string>({
  label,
  options,
  labelOf,
  selected,
  onChange,
  floating,
}: ChipGroupProps<T>) {
  const toggle = (tapped: T) =>
    onChange(options.filter((option) => selected.includes(option) !== (option === tapped)));
  return (
    <Row role="group" aria-label={label} wrap={!floating} gap={0} style={{ columnGap: 6 }}>
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          selected={selected.includes(option)}
          floating={floating}
          onPress={() => toggle(option)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.round },
  chip: {
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  floating: { borderColor: theme.card, paddingVertical: 6, boxShadow: theme.shadow },
  selected: { backgroundColor: theme.accent, borderColor: theme.accent },
}));
