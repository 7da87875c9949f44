import { Platform, Switch } from 'react-native';
import { ListRow } from './list-row';
import { themes, TOUCH_SIZE, useTheme } from './theme';

interface SwitchRowProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web has a colour of its own for the thumb when on.
const WHITE_THUMB = { thumbColor: themes.light.card, activeThumbColor: themes.light.card };

// iOS has one size of switch.
const SIZE = Platform.select({ web: { height: 28 }, android: { height: TOUCH_SIZE } });

export function SwitchRow({ label, help, value, onChange }: SwitchRowProps) {
  const { secondary, accent } = useTheme();
  return (
    <ListRow title={label} subtitle={help}>
      <Switch
        {...WHITE_THUMB}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: secondary, true: accent }}
        style={SIZE}
      />
    </ListRow>
  );
}
