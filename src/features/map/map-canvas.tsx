import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, Polygon, UrlTile, type Region } from 'react-native-maps';
import type { Camera, LatLng } from '@/geography/types';
import { boundsOf, cameraFitting, type Size } from '@/geography/viewport';
import { useTheme } from '@/ui/theme';
import { FILL_OPACITY, LINE_WIDTH, type MapCanvasProps } from './map-canvas-props';
import { PinFace } from './pin-face';

const toCoordinate = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });
const toRing = (ring: number[][]) => ring.map(([lng, lat]) => ({ latitude: lat!, longitude: lng! }));

function regionOf(camera: Camera, size: Size): Region {
  const [west, south, east, north] = boundsOf({ camera, size });
  return { ...toCoordinate(camera), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function MapCanvas(props: MapCanvasProps) {
  const { districts, fills, pins, move, tileUrl, labelOf, onSettled, onGroundPress, onPinPress } = props;
  const theme = useTheme();
  const map = useRef<MapView>(null);
  const [size] = useState<Size>(useWindowDimensions());
  useEffect(
    () => map.current?.animateToRegion(regionOf(move.camera, size), move.animated ? 400 : 0),
    [move, size],
  );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(move.camera, size)}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onGroundPress({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      onRegionChangeComplete={({ latitude: lat, longitude: lng, longitudeDelta }, { isGesture }) => {
        const { zoom } = cameraFitting([lng, lat, lng + longitudeDelta, lat], size);
        onSettled({ camera: { lat, lng, zoom }, size }, isGesture ?? true);
      }}
    >
      <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent />
      {districts.flatMap(({ key, outline }) =>
        outline.coordinates.map(([outer = [], ...holes], part) => (
          <Polygon
            key={`${key}/${part}`}
            coordinates={toRing(outer)}
            holes={holes.map(toRing)}
            fillColor={fills.get(key)?.replace(/rgb\((.*)\)/, `rgba($1, ${FILL_OPACITY})`) ?? 'transparent'}
            strokeColor={theme.mapDistrictLine}
            strokeWidth={LINE_WIDTH.district}
          />
        )),
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.key}
          testID="pin"
          accessibilityLabel={labelOf(pin)}
          coordinate={toCoordinate(pin.position)}
          tracksViewChanges={false}
          onPress={() => onPinPress(pin)}
        >
          <PinFace count={pin.count} isMerged={pin.members.length > 1} />
        </Marker>
      ))}
    </MapView>
  );
}
