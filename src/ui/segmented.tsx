import { View } from 'react-native';
import type { ChoiceProps } from './chips';
import { layout } from './layout';
import { Text } from './text';
import { radius, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

interface SegmentedProps<T> extends ChoiceProps<T> {
  value: T | null;
  onChange: (value: T) => void;
}

/** One of a few short options. */
export function Segmented<T extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: SegmentedProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant={option === value ? 'label' : 'detail'}
            tone={option === value ? 'accent' : 'text'}
            style={layout.centredText}
          >
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.field, backgroundColor: theme.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 2,
    borderRadius: radius.field,
    borderWidth: 3,
    borderColor: theme.field,
  },
  selected: { backgroundColor: theme.isDark ? theme.sheet : theme.card },
}));
