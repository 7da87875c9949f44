import { range } from 'd3-array';
import type { SpotKind } from './index-formats';
import { isSpelledOut, soundKey, writtenKey } from './name-keys';
import type { Extent, PlaceIndex } from './place-index';
import { spanBetween } from './sorted-keys';

/** One way to understand a query: a name, to be looked for within the regions that were typed with it. */
export interface Interpretation {
  name: string;
  /** The narrowest region named, with its namesakes. `null` is all Japan. */
  regions: number[] | null;
  /** Set where the rest of the text shows what kind of place is meant. */
  only?: SpotKind;
  /** Added to the score of what it finds. */
  bonus: number;
}

/** Prefecture, city and ward. */
const MAX_REGIONS_IN_QUERY = 3;
const MAX_REGION_LENGTH = { written: 12, spelledOut: 40 };
const REGION_ENDING =
  /([都道府県市区町村]|[とふしく]|どう|けん|ちょう|まち|むら|そん|[トフシク]|ドウ|ケン|チョウ|マチ|ムラ|ソン|to|dou?|[fh]u|ken|sh?i|ku|chou?|machi|mura|son)$/;

/** `eki` follows a whole syllable, so Ichinoseki is no station. */
const STATION_WORD = /^(.+)(?:駅|えき?$|エキ?$|(?<=[aiueon ])eki\b| ?station| sta?t?i?o?$| stn\b)(.*)$/;
const RAILWAY_LINE = /^(.*(線|ライン| line )|jr) ?(?=.)/;
/** Western addresses start with these: `6 Chome-12-1 Toyotamakita`. */
const LEADING_NUMBERS = /^(\d+ |\d*chome )+(?=[a-z])/;

const asWesternAddress = (text: string): Interpretation[] =>
  LEADING_NUMBERS.test(text)
    ? [{ name: text.replace(LEADING_NUMBERS, ''), regions: null, only: 'town', bonus: 0 }]
    : [];

function asStation(text: string): Interpretation[] {
  const [, name = text, after = ''] = STATION_WORD.exec(text) ?? [];
  const names = new Set([name.trim(), name.trim().replace(RAILWAY_LINE, '')]);
  names.delete(text);
  const bonus = after || name === text ? -15 : 10;
  return [...names].map((each) => ({ name: each, regions: null, only: 'station', bonus }));
}

export const covers = (outer: Extent, inner: Extent): boolean => outer[0] <= inner[0] && inner[1] <= outer[1];

/** Of the regions called `text`, and those named before, the narrower of each pair that lie one in the other. */
function narrowed(index: PlaceIndex, before: number[] | null, text: string, needsSuffix: boolean): number[] {
  const isSound = isSpelledOut(text);
  if (text.length > MAX_REGION_LENGTH[isSound ? 'spelledOut' : 'written']) return [];
  const { keys, regions, suffixed } = index.regionNames;
  const key = isSound ? soundKey(text) : writtenKey(text);
  const named = range(...spanBetween(keys, key, key))
    .filter((row) => suffixed[row] || !needsSuffix)
    .map((row) => regions[row]!);
  if (!before) return named;
  const inside = (inner: number[], outer: number[]) =>
    inner.filter((a) => outer.some((b) => a !== b && covers(index.extentOf(b), index.extentOf(a))));
  return [...new Set([...inside(named, before), ...inside(before, named)])];
}

/** Each way to take one region off the start of the name, or off its end, where Western addresses have it. */
function withOneMoreRegion(index: PlaceIndex, from: Interpretation, isLoose: boolean): Interpretation[] {
  const found: Interpretation[] = [];
  const take = (region: string, name: string, needsSuffix: boolean, bonus: number) => {
    // In `新宿 4` the number is a block of the town, not the start of 四谷 in the ward.
    if (/^[\d ]+$/.test(name)) return;
    const regions = narrowed(index, from.regions, region, needsSuffix);
    if (regions.length > 0) found.push({ ...from, name, regions, bonus: from.bonus + bonus });
  };
  for (let cut = 1; cut < from.name.length; cut++) {
    const [head, tail] = [from.name.slice(0, cut), from.name.slice(cut)];
    if (tail.startsWith(' ')) {
      take(head, tail.slice(1), false, 0);
      take(tail.slice(1), head, false, -2);
    } else if (isLoose ? !head.endsWith(' ') : REGION_ENDING.test(head)) {
      // Sounds run together by chance: Tsushima is not a place in Tsu-shi.
      take(head, tail, !isLoose, isSpelledOut(head) ? -6 : 0);
    }
  }
  return found;
}

/**
 * The ways to understand cleaned text. A region's name ends at its suffix or at a space,
 * or, if `isLoose`, anywhere (`横浜元町`).
 */
export function interpret(index: PlaceIndex, text: string, isLoose: boolean): Interpretation[] {
  const all = new Map<string, Interpretation>();
  let latest: Interpretation[] = [
    { name: text, regions: null, bonus: 0 },
    ...asStation(text),
    ...asWesternAddress(text),
  ];
  for (let depth = 0; latest.length > 0; depth++) {
    latest = latest.flatMap((each) => {
      const id = `${each.name}/${each.regions}/${each.only}`;
      if (all.has(id)) return [];
      all.set(id, each);
      return depth < MAX_REGIONS_IN_QUERY ? withOneMoreRegion(index, each, isLoose) : [];
    });
  }
  return [...all.values()];
}
