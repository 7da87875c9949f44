import { lazy, Suspense } from 'react';
import { useTheme } from '@/ui/theme';
import type { MapCanvasProps } from './map-canvas-props';

// MapLibre is a quarter of the code. In a file of its own, the controls and a link's search need not wait for it.
const MapLibreCanvas = lazy(() => import('./web/maplibre-canvas'));

export function MapCanvas(props: MapCanvasProps) {
  return (
    <div
      data-testid="map"
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: useTheme().mapGround }}
    >
      <Suspense>
        <MapLibreCanvas {...props} />
      </Suspense>
    </div>
  );
}
