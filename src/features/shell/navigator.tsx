import { Stack } from 'expo-router';
import { MapScreen } from '@/features/map/map-screen';
import { useMapLink } from '@/features/map/use-map-link';
import { radius, useTheme } from '@/ui/theme';
import { PARTIAL_SHEETS } from './sheet-routes';

const SHEET = {
  presentation: 'formSheet',
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.sheet,
} as const;

export function Navigator() {
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useTheme().sheet } }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="filter" options={{ ...SHEET, sheetAllowedDetents: [1] }} />
      {Object.entries(PARTIAL_SHEETS).map(([name, share]) => (
        <Stack.Screen key={name} name={name} options={{ ...SHEET, sheetAllowedDetents: [share, 1] }} />
      ))}
    </Stack>
  );
}

export function HomeRoute() {
  useMapLink();
  return <MapScreen />;
}
