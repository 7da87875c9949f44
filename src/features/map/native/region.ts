import type { Region } from 'react-native-maps';
import type { Camera } from '@/geography/types';
import { boundsOf, cameraFitting, MAX_ZOOM, MIN_ZOOM, type Size } from '@/geography/viewport';

/*
 * Apple's camera has a height where Google's has a zoom, but both take and report regions. Only a
 * region's width is used here, because the bars at the top and bottom of a phone eat into its height.
 */

export function regionOf(camera: Camera, size: Size): Region {
  const [west, , east] = boundsOf({ camera, size });
  const width = east - west;
  return { latitude: camera.lat, longitude: camera.lng, longitudeDelta: width, latitudeDelta: width / 100 };
}

export function cameraOf({ latitude: lat, longitude: lng, longitudeDelta }: Region, size: Size): Camera {
  const { zoom } = cameraFitting([lng, lat, lng + longitudeDelta, lat], size);
  return { lat, lng, zoom: Math.min(Math.max(Number(zoom.toFixed(2)), MIN_ZOOM), MAX_ZOOM) };
}
