import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { group, least, min } from 'd3-array';
import type { MultiPolygon } from 'geojson';
import { foldName, isDistrictName, NUMBER } from '@/geography/district-name';
import { prefectureCodeOf, type LngLat } from '@/geography/file-formats';
import type { SpotKind } from '@/geography/places/index-formats';
import { stationWeight } from '@/geography/places/scores';
import { boundsOf } from '@/geography/shapes';
import type { District, Geography, Municipality } from '@/geography/types';
import { cameraFitting, isWithin } from '@/geography/viewport';
import { metresToPolygon } from '../distance';
import type { TownRow } from '../sources';
import { readTowns } from '../towns';
import type { Station } from './stations';

export interface Spot {
  kind: SpotKind;
  name: string;
  romaji: string | null;
  /** Kana or romaji that find it too, but are not shown. */
  otherReadings: string[];
  point: LngLat;
  zoom: number;
  weight: number;
  /** Only a station has this: the town that it stands in. */
  district?: string | null;
}

const STATION_ZOOM = 14;
const TOWN_ZOOMS = { widest: 11, closest: 15 };
/** In screen points. A town fills the middle of the map, with its neighbours around it. */
const TOWN_FRAME = { width: 200, height: 260 };
const HOKKAIDO = '01';
const NUMBERED_STREET = new RegExp(`${NUMBER}(?=条)`, 'g');

/** MLIT writes Hokkaido's 北一条西 as 北１条西. */
function mlitSpelling(name: string, code: string): string {
  if (prefectureCodeOf(code) !== HOKKAIDO) return name;
  return name.replace(NUMBERED_STREET, (number) =>
    foldName(number).replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!),
  );
}

function zoomFor({ outline }: District): number {
  if (!outline) return STATION_ZOOM;
  const { zoom } = cameraFitting(boundsOf(outline.coordinates.flat(2)), TOWN_FRAME);
  return Math.max(TOWN_ZOOMS.widest, Math.min(TOWN_ZOOMS.closest, Math.round(zoom)));
}

const metresTo = (point: LngLat, outline: MultiPolygon | null) =>
  min(outline?.coordinates ?? [], (rings) => metresToPolygon(point, rings)) ?? Infinity;

/** A station on a quay or a bridge can lie this far outside every outline. */
const OFFSHORE = { metres: 500, degrees: 0.006 };

/** The municipality that each station stands in, by code. Stations far from all of them are left out. */
export async function placeStations(
  stations: Station[],
  municipalities: Municipality[],
  geography: Geography,
) {
  const homes = new Map<Station, { code: string; metres: number }>();
  for (const { code, bounds } of municipalities) {
    const outline = await geography.municipalityOutline(code);
    const [west, south, east, north] = bounds;
    const { degrees } = OFFSHORE;
    const reach = [west - degrees, south - degrees, east + degrees, north + degrees] as const;
    for (const station of stations) {
      if (!isWithin({ lng: station.point[0], lat: station.point[1] }, reach)) continue;
      const metres = metresTo(station.point, outline);
      if (metres < (homes.get(station)?.metres ?? OFFSHORE.metres)) homes.set(station, { code, metres });
    }
  }
  return group(homes.keys(), (station) => homes.get(station)!.code);
}

/** One municipality's stations, the most prominent first, then its towns. */
export async function gatherSpots(
  geography: Geography,
  code: string,
  townRows: readonly TownRow[],
  stations: readonly Station[],
): Promise<Spot[]> {
  const towns = readTowns(townRows).filter(({ name }) => isDistrictName(name));
  const districts = await geography.matchDistricts(
    code,
    towns.map(({ name }) => name),
  );

  const stationSpots = stations.map(({ name, point, lineCount }): Spot => {
    const district =
      districts.find(({ outline }) => outline && booleanPointInPolygon(point, outline)) ??
      least(districts, ({ outline }) => metresTo(point, outline));
    const isInTown = district && metresTo(point, district.outline) <= OFFSHORE.metres;
    return {
      kind: 'station',
      name,
      romaji: null,
      otherReadings: [],
      point,
      zoom: STATION_ZOOM,
      weight: stationWeight(lineCount),
      district: isInTown ? mlitSpelling(district.name, code) : null,
    };
  });
  // Two spellings of one place are one district.
  const townSpots = [...group(towns, (_, at) => districts[at]!)].map(([district, spellings]): Spot => ({
    kind: 'town',
    name: mlitSpelling(district.name, code),
    romaji: district.romaji,
    otherReadings: spellings.map(({ rows }) => rows[0]!.town.kana.replace(/ ?\d+$/, '')),
    point: [district.centre.lng, district.centre.lat],
    zoom: zoomFor(district),
    weight: 0,
  }));
  return [...stationSpots.sort((a, b) => b.weight - a.weight), ...townSpots];
}
