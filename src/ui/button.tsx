import { Icon, type Glyph } from './icon';
import { Text, type Tone } from './text';
import { radius, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  primary: 'onAccent',
  tinted: 'accent',
  quiet: 'text',
  plain: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: Glyph;
}

export function Button({ label, kind = 'tinted', icon, style, ...props }: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon glyph={icon} tone={TONES[kind]} size={18} />}
      <Text variant={kind === 'primary' ? 'heading' : 'label'} tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: theme.accent, minHeight: 48, paddingHorizontal: 20 },
  tinted: { backgroundColor: theme.accentTint },
  quiet: { backgroundColor: theme.field },
  plain: { paddingHorizontal: 8 },
  danger: { backgroundColor: theme.dangerTint },
}));
