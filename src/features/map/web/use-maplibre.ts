import { Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Camera } from '@/geography/types';
import { JAPAN_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '@/geography/viewport';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { useTheme } from '@/ui/theme';
import type { MapCanvasProps } from '../map-canvas-props';
import { layersFor, styleFor } from './map-style';

setWorkerUrl('/maplibre-gl-worker.mjs');

/** MapLibre counts zoom in 512-pixel tiles. */
const ZOOM_OFFSET = 1;
/** A tap waits this long in case it is the first half of a double tap, which zooms. */
const DOUBLE_TAP_MS = 250;
const MOVE_MS = 450;

const optionsFor = ({ lat, lng, zoom }: Camera) => ({ center: { lat, lng }, zoom: zoom - ZOOM_OFFSET });

/** Makes the map, and ties its camera, presses and theme to the props. `map` is `null` until it can be drawn on. */
export function useMapLibre({ tileUrl, move, onSettled, onGroundPress, onTileError }: MapCanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const theme = useTheme();
  const label = useMessages(mapMessages).map;

  const press = useEffectEvent(onGroundPress);
  const tileFailed = useEffectEvent(onTileError);
  const settle = useEffectEvent((settled: MapLibre, byHand: boolean) => {
    const { clientWidth: width, clientHeight: height } = settled.getContainer();
    const { lat, lng } = settled.getCenter();
    if (map)
      onSettled(
        { camera: { lat, lng, zoom: settled.getZoom() + ZOOM_OFFSET }, size: { width, height } },
        byHand,
      );
  });
  const create = useEffectEvent(
    () =>
      new MapLibre({
        ...optionsFor(move.camera),
        container: container.current!,
        style: styleFor(theme, tileUrl),
        minZoom: MIN_ZOOM - ZOOM_OFFSET,
        maxZoom: MAX_ZOOM - ZOOM_OFFSET,
        maxBounds: [...JAPAN_BOUNDS],
        // There are no labels to fade, yet every change would be redrawn for this long.
        fadeDuration: 0,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
      }),
  );

  useEffect(() => {
    const created = create();
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    let pendingPress: ReturnType<typeof setTimeout> | undefined;
    created.on('click', ({ lngLat, originalEvent }) => {
      clearTimeout(pendingPress);
      const isSingleOnGround = originalEvent.target === created.getCanvas() && originalEvent.detail < 2;
      if (isSingleOnGround) pendingPress = setTimeout(() => press(lngLat), DOUBLE_TAP_MS);
    });
    created.on('movestart', () => clearTimeout(pendingPress));
    created.on('moveend', ({ originalEvent }) => settle(created, originalEvent !== undefined));
    created.on('error', (event) =>
      'sourceId' in event && event.sourceId === 'tiles' ? tileFailed() : console.error(event.error),
    );
    created.once('style.load', () => setMap(created));
    return () => created.remove();
  }, []);

  useEffect(() => {
    map?.easeTo({
      ...optionsFor(move.camera),
      duration: move.animated && map.getBounds().contains(move.camera) ? MOVE_MS : 0,
    });
  }, [map, move]);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);

  useEffect(() => {
    for (const { id, paint = {} } of layersFor(theme)) {
      for (const [name, value] of Object.entries(paint))
        map?.setPaintProperty(id, name as never, value as never);
    }
  }, [map, theme]);

  return { container, map };
}
