import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '@/features/app-state/services';
import { useShading, type Shading } from '@/features/colouring/use-shading';
import { LinkNotice } from '@/features/links/link-notice';
import { LoadNotice } from '@/features/sales/load-notice';
import { useResults, type Results } from '@/features/sales/use-results';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { mapMessages } from '@/i18n/messages/map';
import { Column, layout } from '@/ui/layout';
import { BottomControls } from './bottom-controls';
import { MapCanvas } from './map-canvas';
import type { Pin } from './pins';
import { RefusalNotice } from './refusal-notice';
import { ResultCard } from './result-card';
import { TopControls } from './top-controls';
import { useCameraStore } from './use-camera-store';
import { useMapPresses } from './use-map-presses';
import { useMapScene } from './use-map-scene';
import { usePacedResults } from './use-paced-results';
import { useSearchedCodes, useSearchStore } from './use-search-store';
import { useTileCheck } from './use-tile-check';

/** Points. On a phone on its side, the buttons stand beside the card, not above it. */
const SHORT_WINDOW = 520;

/** `coveredLeft` is the width, in points, of a panel that lies over the map's left side. */
export function MapScreen({ coveredLeft = 0 }: { coveredLeft?: number }) {
  const arrived = useResults(useSearchedCodes());
  const results = usePacedResults(arrived);
  const shading = useShading(results);
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW && width > SHORT_WINDOW;
  return (
    <View style={styles.screen}>
      <SafeAreaView
        style={[StyleSheet.absoluteFill, styles.controls, layout.passThrough, { left: coveredLeft }]}
      >
        <TopControls />
        <Column fill gap={8} style={[styles.column, layout.passThrough]}>
          <LinkNotice floating />
          <LoadNotice load={arrived.load} floating />
        </Column>
        <View style={[layout.passThrough, isShort && styles.sideBySide]}>
          <Column fill={isShort} style={layout.passThrough}>
            <BottomControls load={arrived.load} />
          </Column>
          <Column gap={8} style={[styles.column, layout.passThrough, isShort && styles.half]}>
            <RefusalNotice />
            <ResultCard results={results} shading={shading} />
          </Column>
        </View>
      </SafeAreaView>
      <ResultMap results={results} shading={shading} />
    </View>
  );
}

function ResultMap({ results, shading }: { results: Results; shading: Shading | null }) {
  const [t, common] = [useMessages(mapMessages), useMessages(commonMessages)];
  const { move, onSettled } = useCameraStore((state) => state);
  const dismissRefusal = useSearchStore((state) => state.dismissRefusal);
  const { hasTiles, onTileError } = useTileCheck();
  const labelOf = ({ members, count }: Pin) =>
    t.pin(members[0]!.district.name || common.unnamedDistrict, members.length - 1, count);
  return (
    <MapCanvas
      {...useMapScene(results, shading, hasTiles)}
      {...useMapPresses(results.districts)}
      tileUrl={useServices().tileUrl}
      move={move}
      labelOf={labelOf}
      onTileError={onTileError}
      onSettled={(viewport, byHand) => {
        onSettled(viewport, byHand);
        if (byHand) dismissRefusal();
      }}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // Above the map but before it in reading order, so that the keyboard reaches them before the pins.
  controls: { zIndex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: 480, paddingHorizontal: 12, paddingBottom: 4 },
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
  half: { alignSelf: 'flex-end', width: '52%' },
});
