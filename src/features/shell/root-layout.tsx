import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { Navigator } from './navigator';

/** Puts the map beneath any screen that a link opens. */
export const routerSettings = { anchor: 'index' };

export function RootLayout() {
  return (
    <ThemeProvider value={useTheme().isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style="auto" />
      <Navigator />
      <ToastHost />
    </ThemeProvider>
  );
}
