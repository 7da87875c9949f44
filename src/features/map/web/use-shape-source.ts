import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useRef } from 'react';
import type { Shape } from '../map-canvas-props';

const featureOf = ({ key, outline }: Shape): Feature => ({
  type: 'Feature',
  properties: { key },
  geometry: outline,
});

/** Keeps a GeoJSON source equal to `shapes`, sending MapLibre's worker only what changed. */
export function useShapeSource(map: MapLibre | null, sourceId: string, shapes: readonly Shape[]): void {
  const drawn = useRef(new Map<string, Shape['outline']>());
  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>(sourceId);
    if (!source) return;
    const wanted = new Map(shapes.map(({ key, outline }) => [key, outline]));
    const remove = Array.from(drawn.current.keys()).filter((key) => !wanted.has(key));
    const add = shapes.filter(({ key, outline }) => drawn.current.get(key) !== outline).map(featureOf);
    drawn.current = wanted;
    if (remove.length + add.length > 0) void source.updateData({ remove, add });
  }, [map, sourceId, shapes]);
}
