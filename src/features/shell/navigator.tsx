import { Stack, useSegments, type NativeStackNavigationOptions } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { MapScreen } from '@/features/map/map-screen';
import { useMapLink } from '@/features/map/use-map-link';
import { radius, useTheme } from '@/ui/theme';
import { isSheet, PARTIAL_SHEETS } from './sheet-routes';

// Android detaches whatever an ordinary page covers, and a map that comes back from that redraws
// each polygon as it first was, old colour and all. A transparent one leaves the map attached.
const PAGE: NativeStackNavigationOptions =
  Platform.OS === 'android' ? { presentation: 'transparentModal', animation: 'fade_from_bottom' } : {};

function presentationOf(route: string): NativeStackNavigationOptions {
  if (route === 'index') return {};
  if (!isSheet(route)) return PAGE;
  const share = PARTIAL_SHEETS[route];
  return {
    presentation: 'formSheet',
    sheetGrabberVisible: true,
    sheetCornerRadius: radius.sheet,
    sheetAllowedDetents: share ? [share, 1] : [1],
    // The map keeps its true colours while they are being chosen.
    sheetLargestUndimmedDetentIndex: share ? 0 : 'none',
  };
}

export function Navigator() {
  const [route] = useSegments() as string[];
  const contentStyle = { backgroundColor: useTheme().sheet };
  const isOverMap = route === undefined || isSheet(route);
  return (
    <>
      <StatusBar style={isOverMap ? 'dark' : 'auto'} />
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, contentStyle, ...presentationOf(route.name) })}
      />
    </>
  );
}

export function HomeRoute() {
  useMapLink();
  return <MapScreen />;
}
