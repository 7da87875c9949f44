import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { group, min } from 'd3-array';
import Flatbush from 'flatbush';
import type { Polygon } from 'geojson';
import { boundsOf } from '@/geography/shapes';
import type { Bounds } from '@/geography/types';
import { metresToPolygon } from './distance';
import type { CensusArea } from './sources';
import { townNames } from './town-names';
import type { Town } from './towns';

/** A census area with its exclaves: the smallest ground that can be given to a town. */
export interface Plot {
  /** Without its 丁目. May be empty. */
  name: string;
  polygons: Polygon[];
  bounds: Bounds;
}

export const boundsOfPolygons = (polygons: readonly Polygon[]): Bounds =>
  boundsOf(polygons.flatMap(({ coordinates }) => coordinates[0]!));

export function plotsOf(areas: readonly CensusArea[]): Plot[] {
  const names = townNames(areas.map(({ name }) => name));
  const named = areas.map((area, at) => ({ ...area, name: names[at]! }));
  // Nameless ground shares one code however scattered it is.
  const parts = group(named, ({ keyCode, name }, at) => (name ? keyCode + name : at));
  return Array.from(parts.values(), (each) => ({
    name: each[0]!.name,
    polygons: each.map(({ polygon }) => polygon),
    bounds: boundsOfPolygons(each.map(({ polygon }) => polygon)),
  }));
}

/** For each plot, the town of every gazetteer point in it. */
export function townsWithin(plots: readonly Plot[], towns: readonly Town[]): Map<Plot, Town[]> {
  const within = new Map<Plot, Town[]>(plots.map((plot) => [plot, []]));
  const index = new Flatbush(plots.length);
  for (const { bounds } of plots) index.add(...bounds);
  index.finish();
  for (const town of towns) {
    for (const point of town.points) {
      const plot = index
        .search(...point, ...point)
        .map((at) => plots[at]!)
        .find(({ polygons }) => polygons.some((polygon) => booleanPointInPolygon(point, polygon)));
      if (plot) within.get(plot)!.push(town);
    }
  }
  return within;
}

/** From the plot to the town's nearest point. Infinite if it has none. */
export const metresApart = (plot: Plot, town: Town): number =>
  min(plot.polygons, ({ coordinates }) => min(town.points, (point) => metresToPolygon(point, coordinates))) ??
  Infinity;
