import { Switch } from 'react-native';
import { ListRow } from './list-row';
import { themes, useTheme } from './theme';

interface SwitchRowProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web has a colour of its own for the thumb when on.
const WHITE_THUMB = { thumbColor: themes.light.card, activeThumbColor: themes.light.card };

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
        style={{ height: 28 }}
      />
    </ListRow>
  );
}
