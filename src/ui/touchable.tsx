import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { spaceKeyProps } from './space-key';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: ViewProps['style'];
}

/** The base of everything that can be tapped: a button unless told otherwise, and it shows a press. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && spaceKeyProps(onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
