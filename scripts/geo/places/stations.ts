import { group, mean } from 'd3-array';
import type { FeatureCollection, LineString } from 'geojson';
import { foldName } from '@/geography/district-name';
import type { LngLat } from '@/geography/file-formats';
import { middlePoint } from '@/geography/shapes';
import { metresBetween } from '../distance';
import { readSourceText, STATIONS_FILE } from '../sources';

export interface Station {
  /** Without 駅. */
  name: string;
  point: LngLat;
  lineCount: number;
}

/** The source's own groups join stations of different names, and part some platforms of one. */
const SAME_STATION_METRES = 1000;

export async function readStations(sourceDir: string): Promise<Station[]> {
  const { features } = JSON.parse(await readSourceText(sourceDir, STATIONS_FILE)) as FeatureCollection<
    LineString,
    { N02_003: string; N02_004: string; N02_005: string }
  >;
  const platforms = features.map(({ properties, geometry: { coordinates } }) => ({
    // The tram stop outside 広島 is called 広島駅.
    name: properties.N02_005.normalize('NFKC').replace(/(.)駅$/, '$1'),
    line: properties.N02_004 + properties.N02_003,
    point: [0, 1].map((axis) => mean(coordinates, (position) => position[axis])) as LngLat,
  }));

  return [...group(platforms, ({ name }) => foldName(name)).values()].flatMap((namesakes) => {
    const stations = group(namesakes, ({ point }) =>
      namesakes.findIndex((other) => metresBetween(point, other.point) <= SAME_STATION_METRES),
    );
    return Array.from(stations.values(), (own) => ({
      name: own[0]!.name,
      point: middlePoint(own.map(({ point }) => point))!,
      lineCount: new Set(own.map(({ line }) => line)).size,
    }));
  });
}
