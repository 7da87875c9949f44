import { characterCount } from '@/domain/typed-text';
import { cachedLoader } from '../cached-loader';
import type { GeographyReader } from '../types';
import { cleanQuery } from './clean-query';
import { describe } from './describe';
import { PLACE_INDEX_PATH } from './index-formats';
import { interpret, type Interpretation } from './interpret';
import { matchLeadingSpots, matchRegions, matchSpots, type Lookup } from './match-names';
import { listWithin, matchWithin } from './match-within';
import { keysOf } from './name-keys';
import { MAX_QUERY_LENGTH, PLACE_KINDS, QueryTooLongError, type PlaceQuery, type PlaceSearch } from './place';
import { openPlaceIndex, type PlaceIndex } from './place-index';
import { distancePenalties, MATCH } from './scores';
import { Shortlist, type Candidate } from './shortlist';

const MAX_RESULTS = 15;
/** Of municipalities that share a name, only the nearest are looked into, as each costs a file. */
const MAX_MUNICIPALITIES_OPENED = 4;
const PHONE_MAP = { width: 360, height: 520 };
/** What an input method shows before it is turned into kanji: the `きた` of `豊玉きた`. */
const UNCONVERTED_ENDING = /(?<=\p{Script=Han})[ぁ-ゖa-z]+$/u;

async function findCandidates(index: PlaceIndex, text: string, query: PlaceQuery): Promise<Candidate[]> {
  const { kinds = PLACE_KINDS, near } = query;
  const shortlist = new Shortlist(MAX_RESULTS);
  const penalties = distancePenalties(index.municipalities, near);
  const toOpen = (regions: number[]) => {
    const municipalities = regions.filter((region) => !index.wideRegion(region));
    return municipalities.sort((a, b) => penalties[a]! - penalties[b]!).slice(0, MAX_MUNICIPALITIES_OPENED);
  };

  function look({ name, regions, only, bonus }: Interpretation, isLoose: boolean): Promise<void>[] {
    const lookup: Lookup = {
      index,
      name,
      keys: keysOf(name),
      extents: regions && regions.map(index.extentOf),
      kinds: kinds.filter((kind) => kind === (only ?? kind)),
      offer(region, position, score) {
        const penalty = penalties[region] ?? penalties[index.extentOf(region)[0]]!;
        shortlist.offer(region, position, score + bonus - penalty);
      },
    };
    return [
      ...toOpen(matchRegions(lookup)).map((municipality) => listWithin(lookup, municipality)),
      ...toOpen(regions ?? []).map((municipality) => matchWithin(lookup, municipality)),
      ...matchSpots(lookup),
      ...(isLoose ? matchLeadingSpots(lookup) : []),
    ];
  }
  async function attempt(text: string, isLoose: boolean): Promise<boolean> {
    const lookups = interpret(index, text, isLoose).flatMap((each) => look(each, isLoose));
    await Promise.all(lookups.map((lookup) => lookup.catch(() => {})));
    // Offline in a browser, only some of the index is at hand. That is an error only if it finds nothing.
    if (shortlist.best.length === 0) await Promise.all(lookups);
    return shortlist.best.length > 0;
  }

  const converted = text.replace(UNCONVERTED_ENDING, '');
  const isFound =
    (await attempt(text, false)) ||
    (await attempt(text, true)) ||
    (converted !== text && (await attempt(converted, false)));
  if (isFound || !kinds.includes('municipality')) return shortlist.best;

  // An address in a town that the index lacks still leads to its municipality.
  const narrowest = interpret(index, text, false).pop()!.regions ?? [];
  return toOpen(narrowest).map((region) => ({ region, position: null, score: MATCH.related }));
}

export function createPlaceSearch(read: GeographyReader): PlaceSearch {
  const loadIndex = cachedLoader(1, () => openPlaceIndex(read));
  return {
    async search(text, query = {}) {
      // Two UTF-16 units may be one character.
      if (characterCount(text.slice(0, 2 * MAX_QUERY_LENGTH + 1)) > MAX_QUERY_LENGTH) {
        throw new QueryTooLongError(`A search takes at most ${MAX_QUERY_LENGTH} characters.`);
      }
      // Even for blank text, so that the index is there by the first keystroke.
      const index = await loadIndex(PLACE_INDEX_PATH);
      const candidates = await findCandidates(index, cleanQuery(text), query);
      return Promise.all(candidates.map((each) => describe(index, each, query.mapSize ?? PHONE_MAP)));
    },
  };
}
