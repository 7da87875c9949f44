import { Stack, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeptOverReload } from '@/features/links/use-kept-over-reload.web';
import { MapScreen } from '@/features/map/map-screen';
import { useMapLink, useMapLinkParts } from '@/features/map/use-map-link';
import { useLanguage } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { layout } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { PARTIAL_SHEETS } from './sheet-routes';
import { SIDE_PANEL_REACH, WebPanel } from './web-panel.web';

const WIDE_WINDOW = 860;

/** The map stays mounted, and every other route shows in a panel over or beside it. */
export function Navigator() {
  const [route] = useSegments() as string[];
  const isWide = useWindowDimensions().width >= WIDE_WINDOW;
  const isOpen = route !== undefined;
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = commonMessages[language].appName;
  }, [language]);

  return (
    <View role="main" style={layout.fill}>
      <MapStateKeeper />
      <div inert={isOpen && !isWide} style={{ display: 'flex', flex: 1, minHeight: 0 }}>
        <MapScreen coveredLeft={isOpen && isWide ? SIDE_PANEL_REACH : 0} />
      </div>
      <WebPanel isOpen={isOpen} isWide={isWide} share={PARTIAL_SHEETS[route ?? '']}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useTheme().sheet } }} />
      </WebPanel>
    </View>
  );
}

/** First in the tree, so that whatever the address says is applied after it. */
function MapStateKeeper() {
  useKeptOverReload(useMapLinkParts());
  return null;
}

export function HomeRoute() {
  useMapLink();
  return null;
}
