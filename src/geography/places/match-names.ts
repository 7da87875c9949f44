import { NUMBER } from '../district-name';
import { SPOT_KINDS, type SpotKind } from './index-formats';
import { covers } from './interpret';
import { keysOf, lettersPerCharacter } from './name-keys';
import type { PlaceKind } from './place';
import type { Extent, PlaceIndex } from './place-index';
import { beginningScorer, MATCH, WEIGHT } from './scores';
import { lastBeginningWith, spanBetween } from './sorted-keys';

/** What to look for, and where to hand the matches. */
export interface Lookup {
  index: PlaceIndex;
  name: string;
  keys: string[];
  /** `null` is all Japan. */
  extents: Extent[] | null;
  kinds: readonly PlaceKind[];
  offer(region: number, position: number | null, score: number): void;
}

/** Where a town's name may end in an address. */
const AFTER_TOWN = new RegExp(` |\\d+|字|${NUMBER}(丁|番)`, 'g');
const MAX_TOWN_ENDINGS = 6;

function regionWeight(index: PlaceIndex, region: number): number {
  const wideKind = index.wideRegion(region)?.[0];
  if (wideKind) return wideKind === 'prefecture' ? WEIGHT.prefecture : WEIGHT.cityWithWards;
  return /[市区]$/.test(index.municipalities[region]!.name) ? WEIGHT.cityOrWard : WEIGHT.townOrVillage;
}

/** Offers the regions whose names begin with the text. Gives those that it names in full, of any kind. */
export function matchRegions({ index, keys, extents, kinds, offer }: Lookup): number[] {
  const names = index.regionNames;
  const namedInFull = new Set<number>();
  for (const key of keys) {
    const scoreOf = beginningScorer(key, extents !== null);
    const [start, end] = spanBetween(names.keys, key, lastBeginningWith(key));
    for (let row = start; row < end; row++) {
      const region = names.regions[row]!;
      if (extents && !extents.some((extent) => covers(extent, index.extentOf(region)))) continue;
      if (names.keys[row] === key) namedInFull.add(region);
      if (kinds.includes(index.wideRegion(region)?.[0] ?? 'municipality')) {
        offer(region, null, scoreOf(names.keys[row]!) + regionWeight(index, region));
      }
    }
  }
  return [...namedInFull];
}

async function offerSpots(
  { index, extents, kinds, offer }: Lookup,
  [low, high]: [string, string],
  scoreOf: (key: string, kind: SpotKind) => number,
) {
  const isInScope = new Uint8Array(index.municipalities.length);
  for (const [first, last] of extents ?? [[0, Infinity]]) isInScope.fill(1, first, last + 1);

  async function offerKind(kind: SpotKind) {
    (await index.namesBetween(kind, low, high)).forEach(({ page, span: [start, end] }) => {
      const { keys, municipalities, positions, weights } = page;
      for (let row = start; row < end; row++) {
        const municipality = municipalities[row]!;
        if (!isInScope[municipality]) continue;
        offer(municipality, positions[row]!, scoreOf(keys[row]!, kind) + weights[row]!);
      }
    });
  }
  await Promise.all(SPOT_KINDS.filter((kind) => kinds.includes(kind)).map(offerKind));
}

/** Offers the stations and towns whose names begin with the text. */
export const matchSpots = (lookup: Lookup): Promise<void>[] =>
  lookup.keys.map((key) =>
    offerSpots(lookup, [key, lastBeginningWith(key)], beginningScorer(key, lookup.extents !== null)),
  );

/** Offers the stations and towns that the text begins with: `豊玉北6-12-1`, `Roppongi Hills`. */
export function matchLeadingSpots(lookup: Lookup): Promise<void>[] {
  const { name } = lookup;
  const endings = [...name.matchAll(AFTER_TOWN)].slice(0, MAX_TOWN_ENDINGS);
  const keys = new Set(endings.flatMap((ending) => keysOf(name.slice(0, ending.index))));
  // Block numbers belong to a town, not to the station of the same name.
  const townScore = /[\d丁]/.test(name) ? MATCH.address : MATCH.mentioned;
  return [...keys].map((key) => {
    const lengthBonus = (key.length * lettersPerCharacter(key)) / 2;
    return offerSpots(
      lookup,
      [key, key],
      (_, kind) => (kind === 'town' ? townScore : MATCH.mentioned) + lengthBonus,
    );
  });
}
