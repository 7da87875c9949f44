import { Text } from 'react-native';
import { useShading } from '@/features/colouring/use-shading';
import { useCameraStore } from '@/features/map/use-camera-store';
import { useMapScene } from '@/features/map/use-map-scene';
import { useSearchedCodes } from '@/features/map/use-search-store';
import { useResults } from '@/features/sales/use-results';
import { mapMessages } from '@/i18n/messages/map';

/** Detox cannot see inside a native map. This spells out where the map says it is, and what it was told to draw. */
export function MapProbe() {
  const results = useResults(useSearchedCodes());
  const { fills, pins } = useMapScene(results, useShading(results), true);
  const report = {
    camera: useCameraStore((state) => state.viewport.camera),
    colours: Array.from(new Set(fills.values())),
    pins: pins.map(({ members, count, position }) => ({
      label: mapMessages.en.pin(members[0]!.district.name, members.length - 1, count),
      position,
    })),
  };
  return (
    <Text testID="map-probe" style={{ position: 'absolute', width: 1, height: 1 }}>
      {JSON.stringify(report)}
    </Text>
  );
}
