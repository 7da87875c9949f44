import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text, type Tone } from './text';
import { radius, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  kind?: 'plain' | 'floating';
  tone?: Tone;
  filled?: boolean;
  /** Shown at its corner, unless zero. */
  badge?: number;
}

export function IconButton({
  label,
  icon,
  kind = 'plain',
  tone,
  filled,
  badge = 0,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, kind === 'floating' && styles.floating, style]}
    >
      <Icon glyph={icon} tone={tone} filled={filled} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tick" tone="onAccent" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => {
  const disc = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round } as const;
  return {
    button: { ...disc, width: TOUCH_SIZE, height: TOUCH_SIZE },
    floating: { backgroundColor: theme.card, boxShadow: theme.shadow },
    badge: {
      ...disc,
      position: 'absolute',
      top: -3,
      right: -3,
      width: 19,
      height: 19,
      backgroundColor: theme.accent,
    },
  };
});
