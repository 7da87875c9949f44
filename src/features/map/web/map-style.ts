import type { GeoJSONSourceSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { MAX_ZOOM, MIN_ZOOM } from '@/geography/viewport';
import type { Theme } from '@/ui/theme';
import { FILL_OPACITY, LINE_WIDTH } from '../map-canvas-props';

const line = (source: string, colour: string, width: number): LayerSpecification => ({
  id: `${source}-line`,
  type: 'line',
  source,
  // A round join takes many triangles, and shows only on a thick line.
  layout: { 'line-join': width > 2 ? 'round' : 'miter' },
  paint: { 'line-color': colour, 'line-width': width },
});

export const layersFor = (theme: Theme): LayerSpecification[] => [
  // Beneath the tiles, so that it shows only where they are missing.
  { id: 'land', type: 'fill', source: 'borders', paint: { 'fill-color': theme.mapLand } },
  {
    id: 'tiles',
    type: 'raster',
    source: 'tiles',
    // Swapping the ends of the brightness inverts the tiles, and half a turn gives water its hue back.
    paint: {
      'raster-brightness-min': theme.isDark ? 0.9 : 0,
      'raster-brightness-max': theme.isDark ? 0.08 : 1,
      'raster-hue-rotate': theme.isDark ? 180 : 0,
      'raster-saturation': -0.4,
    },
  },
  {
    id: 'shading',
    type: 'fill',
    source: 'districts',
    paint: {
      'fill-color': ['coalesce', ['feature-state', 'fill'], 'transparent'],
      'fill-opacity': FILL_OPACITY,
    },
  },
  line('districts', theme.mapDistrictLine, LINE_WIDTH.district),
  line('borders', theme.mapBorder, LINE_WIDTH.border),
  line('selected', theme.accent, LINE_WIDTH.selected),
];

export function styleFor(theme: Theme, tileUrl: string): StyleSpecification {
  const shapes: GeoJSONSourceSpecification = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
    promoteId: 'key',
    // Pixels that each tile repeats of its neighbours. The default of 128 would draw most outlines twice.
    buffer: 8,
  };
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      tiles: { type: 'raster', tiles: [tileUrl], tileSize: 256, minzoom: MIN_ZOOM, maxzoom: MAX_ZOOM },
      districts: shapes,
      borders: shapes,
      selected: shapes,
    },
    layers: layersFor(theme),
  };
}
