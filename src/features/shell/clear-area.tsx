import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { isSheet } from './sheet-routes';

/** Fills a screen, keeping its children clear of the system's bars and of the keyboard. */
export function ClearArea({ children }: { children: ReactNode }) {
  const startsBelowStatusBar = isSheet(useRoute().name);
  const { top } = useSafeAreaInsets();
  return (
    <SafeAreaView
      edges={startsBelowStatusBar ? ['left', 'right', 'bottom'] : undefined}
      style={[layout.fill, { backgroundColor: useTheme().sheet }]}
    >
      <KeyboardAvoidingView
        // Android no longer shrinks a window that runs from edge to edge. On iOS, `pageProps` makes the room.
        behavior={Platform.OS === 'android' ? 'padding' : undefined}
        keyboardVerticalOffset={startsBelowStatusBar ? top : 0}
        style={layout.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
