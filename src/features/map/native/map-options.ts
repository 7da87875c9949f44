import { Platform } from 'react-native';
import type { MapViewProps } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '@/geography/viewport';

/** Metres that a screen point covers at zoom 0, at Tokyo's latitude. */
const METRES_PER_POINT = 127_000;
/** Apple's camera sees about 30° from top to bottom, and so stands this many view heights above the ground. */
const HEIGHTS_ABOVE_GROUND = 1.87;

const cameraHeight = (zoom: number, viewHeight: number) =>
  (HEIGHTS_ABOVE_GROUND * viewHeight * METRES_PER_POINT) / 2 ** zoom;

/** A flat, light map with north at the top, and none of its maker's content or buttons. */
export const mapOptions = (viewHeight: number, bottomInset: number): MapViewProps => ({
  userInterfaceStyle: 'light',
  rotateEnabled: false,
  pitchEnabled: false,
  showsCompass: false,
  showsMyLocationButton: false,
  ...Platform.select<MapViewProps>({
    ios: {
      cameraZoomRange: {
        minCenterCoordinateDistance: cameraHeight(MAX_ZOOM, viewHeight),
        maxCenterCoordinateDistance: cameraHeight(MIN_ZOOM, viewHeight),
      },
    },
    android: {
      mapType: 'none',
      // Lifts Google's logo clear of the navigation bar. The same at the top keeps the centre in place.
      mapPadding: { top: bottomInset, bottom: bottomInset, left: 0, right: 0 },
      minZoomLevel: MIN_ZOOM,
      maxZoomLevel: MAX_ZOOM,
      moveOnMarkerPress: false,
      toolbarEnabled: false,
      userLocationPriority: 'balanced',
    },
  }),
});
