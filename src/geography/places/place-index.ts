import { bisectRight, range } from 'd3-array';
import { cachedLoader } from '../cached-loader';
import { readVersioned } from '../file-formats';
import { readMunicipalities } from '../municipality-index';
import type { GeographyReader } from '../types';
import {
  namePagePath,
  PLACE_INDEX_PATH,
  sheetPath,
  type NamePage,
  type PlaceIndexFile,
  type Sheet,
  type SpotEntry,
  type SpotKind,
} from './index-formats';
import { soundKey, writtenKey } from './name-keys';
import { spanBetween } from './sorted-keys';

/** A run of municipalities, both ends included. */
export type Extent = readonly [first: number, last: number];

/** Text that begins more names than these hold, such as one letter, finds only those that it spells in full. */
const MAX_PAGES_PER_KEY = 3;
const CACHED_PAGES = 24;
const CACHED_SHEETS = 64;

/** Reads the regions, and gives access to the rest of the index, which is read piece by piece when asked for. */
export async function openPlaceIndex(read: GeographyReader) {
  const [municipalities, { wideRegions, regionNames, pageStarts, sheetStarts }] = await Promise.all([
    readMunicipalities(read),
    readVersioned<PlaceIndexFile>(read, PLACE_INDEX_PATH),
  ]);
  const loadPage = cachedLoader(CACHED_PAGES, (path) => readVersioned<NamePage>(read, path));
  const loadSheet = cachedLoader(CACHED_SHEETS, (path) => readVersioned<Sheet>(read, path));
  const madeKeys = {
    sound: new WeakMap<SpotEntry[], string[]>(),
    written: new WeakMap<SpotEntry[], string[]>(),
  };

  /** `undefined` for a region that is one municipality. */
  const wideRegion = (region: number) => wideRegions[region - municipalities.length];

  function pageNumbers(kind: SpotKind, low: string, high: string): number[] {
    const [start, end] = spanBetween(pageStarts[kind], low, high);
    return range(Math.max(0, start - 1), end);
  }

  return {
    municipalities,
    regionNames,
    wideRegion,

    extentOf(region: number): Extent {
      const [, , , , first = region, last = region] = wideRegion(region) ?? [];
      return [first, last];
    },

    /** The rows whose keys run from `low` to `high`. */
    async namesBetween(kind: SpotKind, low: string, high: string) {
      const last = pageNumbers(kind, low, high).length > MAX_PAGES_PER_KEY ? low : high;
      const paths = pageNumbers(kind, low, last).map((page) => namePagePath(kind, page));
      const pages = await Promise.all(paths.map(loadPage));
      return pages.map((page) => ({ page, span: spanBetween(page.keys, low, last) }));
    },

    /** Stations first, the most prominent at the top, then towns. */
    async spotsOf(municipality: number): Promise<SpotEntry[]> {
      const sheet = bisectRight(sheetStarts, municipality) - 1;
      return (await loadSheet(sheetPath(sheet))).spots[municipality - sheetStarts[sheet]!]!;
    },

    keysOfSpots(spots: SpotEntry[], script: keyof typeof madeKeys): string[] {
      const keys =
        madeKeys[script].get(spots) ??
        spots.map((spot) => (script === 'sound' ? soundKey(spot[1] ?? '') : writtenKey(spot[0])));
      madeKeys[script].set(spots, keys);
      return keys;
    },
  };
}
export type PlaceIndex = Awaited<ReturnType<typeof openPlaceIndex>>;
