import { ascending, group, median, range } from 'd3-array';
import type { LngLat } from '@/geography/file-formats';
import type { RegionNames, WideRegionEntry } from '@/geography/places/index-formats';
import { soundKey, writtenKey } from '@/geography/places/name-keys';
import { boundsOf } from '@/geography/shapes';
import type { Bounds, Municipality } from '@/geography/types';
import { currentMunicipalityCode, isFormerWard } from '@/geography/ward-changes';
import { metresBetween } from '../distance';
import type { TownRow } from '../sources';
import type { Reading } from './lexicon';

/** With its suffix: 練馬区, `Nerima-ku`. */
type Name = [name: string, romaji: string];

const PREFECTURE_SUFFIXES: Record<string, string> = { 都: '-to', 道: '', 府: '-fu', 県: '-ken' };
/** How many times further out than usual a municipality lies when it is a remote island. */
const REMOTE = 3.5;

const withoutSuffix = ([name, romaji]: Name): Name =>
  romaji.includes('-') ? [name.slice(0, -1), romaji.replace(/-\w+$/, '')] : [name, romaji];

/** 札幌市中央区 gives 札幌市 and 中央区, and 西多摩郡瑞穂町 gives 西多摩郡 and 瑞穂町. */
function partsOf({ name, romaji }: Municipality): Name[] {
  const [, outer, suffix, inner] = /^(.+?-(shi|gun)) (.+)$/.exec(romaji ?? '') ?? [];
  if (!outer || !inner) return [[name, romaji ?? '']];
  const cut = name.indexOf(suffix === 'shi' ? '市' : '郡', 1) + 1;
  return [
    [name.slice(0, cut), outer],
    [name.slice(cut), inner],
  ];
}

const centreOf = ({ centre }: Municipality): LngLat => [centre.lng, centre.lat];

/** Without remote islands, which would make a view of Tokyo one of the Pacific. */
function mainBounds(members: Municipality[]): Bounds {
  const middle = [0, 1].map((axis) => median(members, (each) => centreOf(each)[axis])) as LngLat;
  const offset = (each: Municipality) => metresBetween(middle, centreOf(each));
  const limit = REMOTE * median(members, offset)!;
  const main = members.filter((each) => offset(each) <= limit);
  return boundsOf(main.flatMap(({ bounds }) => [bounds.slice(0, 2), bounds.slice(2)]));
}

/** The readings that a municipality's names lend to the stations in and around it. */
export function regionReadings(municipality: Municipality, points: LngLat[]): Reading[] {
  const { prefecture, prefectureRomaji } = municipality;
  const names: Name[] = [
    ...partsOf(municipality).map(withoutSuffix),
    [prefecture.replace(/[都府県]$/, ''), prefectureRomaji],
  ];
  return names.map(([name, romaji]) => ({ name, romaji, points: [centreOf(municipality), ...points] }));
}

export function indexRegions(municipalities: Municipality[], townRows: Map<string, TownRow[]>) {
  const current = range(municipalities.length).filter((at) => !isFormerWard(municipalities[at]!.code));
  const names = new Map<number, Name[]>();
  for (const at of current) {
    const municipality = municipalities[at]!;
    names.set(at, [[municipality.name, municipality.romaji ?? ''], ...partsOf(municipality).slice(1)]);
  }
  // Addresses from before a reform name wards that are gone.
  for (const { code, name, romaji } of municipalities.filter(({ code }) => isFormerWard(code))) {
    const heirs = townRows.get(code)!.map(({ town }) => currentMunicipalityCode(code, town.name));
    for (const at of current)
      if (heirs.includes(municipalities[at]!.code)) names.get(at)!.push([name, romaji!]);
  }

  const wideRegions: WideRegionEntry[] = [];
  function addWide(kind: WideRegionEntry[0], members: number[], [name, romaji]: Name, suffix = '') {
    names.set(municipalities.length + wideRegions.length, [[name, romaji + suffix]]);
    const bounds = mainBounds(members.map((at) => municipalities[at]!));
    wideRegions.push([kind, name, romaji, bounds, members[0]!, members.at(-1)!]);
  }
  for (const [name, members] of group(current, (at) => municipalities[at]!.prefecture)) {
    const { prefectureRomaji } = municipalities[members[0]!]!;
    addWide('prefecture', members, [name, prefectureRomaji], PREFECTURE_SUFFIXES[name.at(-1)!]);
  }
  const wards = current.filter((at) => /.市.+区$/.test(municipalities[at]!.name));
  for (const members of group(wards, (at) => partsOf(municipalities[at]!)[0]![0]).values()) {
    addWide('municipality', members, partsOf(municipalities[members[0]!]!)[0]!);
  }

  const rows = [...names]
    .flatMap(([region, own]) =>
      own.flatMap((full) =>
        [withoutSuffix(full), full].flatMap(([name, romaji], suffixed) =>
          [writtenKey(name), soundKey(romaji)].map((key) => ({ key, region, suffixed })),
        ),
      ),
    )
    .sort((a, b) => ascending(a.key, b.key));
  const regionNames: RegionNames = {
    keys: rows.map(({ key }) => key),
    regions: rows.map(({ region }) => region),
    suffixed: rows.map(({ suffixed }) => suffixed),
  };
  return { wideRegions, regionNames };
}
