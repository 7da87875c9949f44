import { rgb } from 'd3-color';
import { memo, useMemo, useState } from 'react';
import { Polygon, type MapPolygonProps } from 'react-native-maps';
import type { Viewport } from '@/geography/viewport';
import { themes } from '@/ui/theme';
import { FILL_OPACITY, LINE_WIDTH, type MapScene } from '../map-canvas-props';
import type { Path } from './piece';
import { planGround, planSelected, type DrawnPolygon } from './plan-drawing';

// A phone cannot invert the pale tiles, so its map is light in the dark too.
const { mapDistrictLine, mapBorder, accent } = themes.light;

const District = memo(function District({ path, fill }: { path: Path; fill: string | undefined }) {
  return (
    <Polygon
      {...path}
      testID="district"
      fillColor={fill ? rgb(fill).copy({ opacity: FILL_OPACITY }).formatRgb() : 'transparent'}
      strokeColor={mapDistrictLine}
      strokeWidth={LINE_WIDTH.district}
    />
  );
});

/** How many times `value` has changed. */
function useChangeCount(value: unknown): number {
  const [seen, setSeen] = useState({ value, count: 0 });
  if (seen.value !== value) setSeen({ value, count: seen.count + 1 });
  return seen.count;
}

type MapShapesProps = Omit<MapScene, 'pins' | 'devicePosition'> & { viewport: Viewport };

export const MapShapes = memo(function MapShapes({
  districts,
  borders,
  selected,
  fills,
  viewport,
}: MapShapesProps) {
  const ground = useMemo(() => planGround({ districts, borders }, viewport), [districts, borders, viewport]);
  const open = useMemo(() => planSelected(selected, viewport), [selected, viewport]);

  // Polygons ignore `zIndex`: the last one added lies on top and, on Apple's map, so does the last one
  // changed. So lines are added anew with the ground, and get an invisible change with its colours.
  const [edition, lineDashPhase] = [useChangeCount(ground), useChangeCount(fills)];
  const lines = (polygons: DrawnPolygon[], style: Partial<MapPolygonProps>) =>
    polygons.map(({ key, path }) => (
      <Polygon
        key={`${key}/${edition}`}
        {...path}
        {...style}
        fillColor="transparent"
        lineDashPhase={lineDashPhase}
      />
    ));

  return (
    <>
      {ground.districts.map(({ key, shapeKey, path }) => (
        <District key={key} path={path} fill={fills.get(shapeKey)} />
      ))}
      {lines(ground.borders, { testID: 'border', strokeColor: mapBorder, strokeWidth: LINE_WIDTH.border })}
      {lines(open, { testID: 'selected', strokeColor: accent, strokeWidth: LINE_WIDTH.selected })}
    </>
  );
});
