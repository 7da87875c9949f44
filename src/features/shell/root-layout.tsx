import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useTheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { CrashedScreen } from './dead-end-screens';
import { Navigator } from './navigator';

/** The anchor puts the map beneath any screen that a link opens. */
export const routerSettings = { anchor: 'index', screenErrorBoundary: CrashedScreen };

export function RootLayout() {
  return (
    <ThemeProvider value={useTheme().isDark ? DarkTheme : DefaultTheme}>
      <Navigator />
      <ToastHost />
    </ThemeProvider>
  );
}
