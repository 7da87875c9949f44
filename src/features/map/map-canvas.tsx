import { useDeferredValue, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { UrlTile, type MapPressEvent, type MarkerPressEvent } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_ZOOM } from '@/geography/viewport';
import type { MapCanvasProps } from './map-canvas-props';
import { mapOptions } from './native/map-options';
import { MapShapes } from './native/map-shapes';
import { PinMarker } from './native/pin-marker';
import { useNativeCamera } from './native/use-native-camera';

/** Apple's map reports a press on a pin as one on the ground too, once it has ruled out a double tap. */
const ECHO_MS = 800;

export function MapCanvas(props: MapCanvasProps) {
  const { districts, fills, borders, selected, pins, labelOf, onGroundPress, onPinPress } = props;
  const { map, viewport, cameraProps } = useNativeCamera(props);
  const { height, fontScale } = useWindowDimensions();
  const pinPressedAt = useRef(-Infinity);

  function pressPin({ nativeEvent: { id }, timeStamp }: MarkerPressEvent) {
    pinPressedAt.current = timeStamp;
    const pin = pins.find(({ key }) => key === id);
    if (pin) onPinPress(pin);
  }

  function pressGround({ nativeEvent: { coordinate }, timeStamp }: MapPressEvent) {
    if (timeStamp - pinPressedAt.current > ECHO_MS)
      onGroundPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      {...mapOptions(height, useSafeAreaInsets().bottom)}
      {...cameraProps}
      showsUserLocation={props.devicePosition !== null}
      onMarkerPress={pressPin}
      onPress={pressGround}
    >
      <UrlTile urlTemplate={props.tileUrl} maximumNativeZ={MAX_ZOOM} zIndex={-1} shouldReplaceMapContent />
      <MapShapes
        districts={districts}
        fills={fills}
        borders={borders}
        selected={selected}
        viewport={useDeferredValue(viewport)}
      />
      {pins.map((pin) => (
        <PinMarker
          key={[pin.key, pin.count, pin.members.length, fontScale].join()}
          id={pin.key}
          position={pin.position}
          count={pin.count}
          isMerged={pin.members.length > 1}
          label={labelOf(pin)}
        />
      ))}
    </MapView>
  );
}
