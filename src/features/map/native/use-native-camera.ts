import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { default as MapView, MapViewProps } from 'react-native-maps';
import { boundsOf, isWithin, type Viewport } from '@/geography/viewport';
import type { MapCanvasProps } from '../map-canvas-props';
import type { CameraMove } from '../use-camera-store';
import { cameraOf, regionOf } from './region';

const MOVE_MS = 450;

/** Ties the map's camera to the props. `viewport` is where the map last came to rest, or is heading. */
export function useNativeCamera({ move, onSettled }: MapCanvasProps) {
  const map = useRef<MapView>(null);
  const { width, height } = useWindowDimensions();
  const size = useMemo(() => ({ width, height }), [width, height]);
  const [initialRegion] = useState(() => regionOf(move.camera, size));
  // Until then, either map drops orders and may report a view of its own.
  const [isReady, setReady] = useState(false);
  const [rest, setRest] = useState({ camera: move.camera, after: move });
  const camera = rest.after === move ? rest.camera : move.camera;
  const viewport = useMemo((): Viewport => ({ camera, size }), [camera, size]);
  // Apple's map never says that a move was a gesture.
  const wasTouched = useRef(false);

  const show = useEffectEvent(({ animated }: CameraMove) => {
    const glides =
      animated && rest.after !== move && isWithin(camera, boundsOf({ camera: rest.camera, size }));
    wasTouched.current = false;
    map.current?.animateToRegion(regionOf(camera, size), glides ? MOVE_MS : 0);
  });
  useEffect(() => {
    if (isReady) show(move);
  }, [isReady, move, size]);

  const cameraProps = {
    initialRegion,
    onMapReady: () => setReady(true),
    onTouchStart: () => void (wasTouched.current = true),
    onRegionChangeComplete(region, { isGesture }) {
      if (!isReady || !(region.longitudeDelta > 0)) return;
      const settled = cameraOf(region, size);
      setRest({ camera: settled, after: move });
      onSettled({ camera: settled, size }, isGesture || wasTouched.current);
    },
  } satisfies MapViewProps;

  return { map, viewport, cameraProps };
}
