import { View } from 'react-native';
import { Text } from './text';

interface FigureProps {
  label: string;
  value: string;
  /** For the one figure that answers the screen. */
  large?: boolean;
  testID?: string;
}

/** The longest value that fits a narrow phone at the large size. */
const LARGE_CHARACTERS = 13;

export function Figure({ label, value, large, testID }: FigureProps) {
  return (
    <View accessible>
      <Text variant={large ? 'detail' : 'caption'} tone="secondary">
        {label}
      </Text>
      <Text testID={testID} variant={!large ? 'label' : value.length > LARGE_CHARACTERS ? 'title' : 'figure'}>
        {value}
      </Text>
    </View>
  );
}
