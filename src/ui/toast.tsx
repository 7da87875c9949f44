import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Text } from './text';
import { PAGE_MARGIN, radius, themedStyles } from './theme';
import { TopLayer } from './top-layer';
import { useAnnouncement } from './use-announcement';

export const showToast = (message: string): void => Toast.show({ type: 'message', text1: message });

function Message({ text }: { text: string | undefined }) {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const CONFIG: ToastConfig = { message: ({ text1, isVisible }) => isVisible && <Message text={text1} /> };

export function ToastHost() {
  return (
    <TopLayer>
      <Toast config={CONFIG} type="message" topOffset={useSafeAreaInsets().top + 12} />
    </TopLayer>
  );
}

const useStyles = themedStyles((theme) => ({
  toast: {
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: radius.sheet,
    backgroundColor: theme.text,
    boxShadow: theme.shadow,
  },
  text: { color: theme.sheet },
}));
