import { memo, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import type { LatLng } from '@/geography/types';
import { PinFace } from '../pin-face';

const CENTRE = { x: 0.5, y: 0.5 };

interface PinMarkerProps {
  /** Comes back in the map's `onMarkerPress`. */
  id: string;
  position: LatLng;
  count: number;
  isMerged: boolean;
  label: string;
}

/** Android shows a picture of the face, taken once, so a face that changes needs a new `key`. */
export const PinMarker = memo(function PinMarker({ id, position, count, isMerged, label }: PinMarkerProps) {
  const marker = useRef<MapMarker>(null);
  return (
    <Marker
      ref={marker}
      identifier={id}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTRE}
      tracksViewChanges={false}
      stopPropagation
      // TalkBack reads only the title, which a press also shows in a bubble.
      {...(Platform.OS === 'android' && { title: label, onPress: () => marker.current?.hideCallout() })}
    >
      <View
        testID="pin"
        accessible
        role="button"
        aria-label={label}
        collapsable={false}
        onLayout={() => marker.current?.redraw()}
      >
        <PinFace count={count} isMerged={isMerged} />
      </View>
    </Marker>
  );
});
