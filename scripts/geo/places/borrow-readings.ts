import { cross, group, min, range, sort } from 'd3-array';
import type { LngLat } from '@/geography/file-formats';
import { soundKey, writtenKey } from '@/geography/places/name-keys';
import { metresBetween } from '../distance';
import { capitalised } from '../romaji';
import { FIRST_WORDS, LATER_WORDS } from './common-words';
import type { Lexicon } from './lexicon';
import { romanise } from './romanise';

export interface BorrowedReading {
  romaji: string;
  /** One that is not sure finds the place, but is never shown: 神戸 is Kobe, Kambe and Godo. */
  isSure: boolean;
  /** How far-fetched it is. */
  cost: number;
}

/** A namesake within this distance is taken to be read alike. */
const NEARBY_METRES = 12_000;
const MAX_READINGS = 3;
const KANA_WORD = /^([ぁ-ゖー]{2,}|[ァ-ヴー]{2,})$/;
const LINKS: Record<string, string> = { ノ: 'no', の: 'no', ヶ: 'ga', ケ: 'ga', が: 'ga' };

const likeliest = (readings: BorrowedReading[], keyOf = (romaji: string) => romaji) =>
  [
    ...group(
      sort(readings, ({ cost }) => cost),
      ({ romaji }) => keyOf(romaji),
    ).values(),
  ]
    .slice(0, MAX_READINGS)
    .map((alike) => alike[0]!);

function readWord(name: string, start: number, end: number, point: LngLat, lexicon: Lexicon) {
  const [word, isFirst] = [name.slice(start, end), start === 0];
  if (/^[A-Z\d]+$/.test(word)) return [{ romaji: word, isSure: true, cost: 1 }];
  if (word === '・') return [{ romaji: '', isSure: true, cost: 0 }];
  if (LINKS[word]) return [{ romaji: LINKS[word], isSure: false, cost: 0 }];

  const key = writtenKey(word);
  const options = (lexicon.get(key) ?? []).map(({ romaji, points, isPart }) => {
    const metres = min(points, (there) => metresBetween(point, there))!;
    // One kanji is read in many ways once it is joined to others.
    const isSure = metres <= NEARBY_METRES && (key.length > 1 || (word === name && !isPart));
    return { romaji, isSure, cost: (isSure ? 1 : 3) + (isPart ? 0.5 : 0) + metres / 1e7 };
  });
  const common =
    (isFirst && FIRST_WORDS.get(word)) || ((!isFirst || word.length > 1) && LATER_WORDS.get(word));
  if (common) options.push({ romaji: common, isSure: true, cost: 1.2 });
  if (KANA_WORD.test(word)) options.push({ romaji: capitalised(romanise(word)), isSure: true, cost: 1.2 });
  return likeliest(options);
}

/** How a name with no reading of its own may be read, likeliest first: like its namesakes, or word by word. */
export function borrowReadings(name: string, point: LngLat, lexicon: Lexicon): BorrowedReading[] {
  // The readings of each beginning of the name, by its length.
  const upTo: BorrowedReading[][] = [[{ romaji: '', isSure: true, cost: 0 }]];
  for (let end = 1; end <= name.length; end++) {
    const options = range(end)
      .filter((start) => upTo[start]!.length > 0)
      .flatMap((start) =>
        cross(upTo[start]!, readWord(name, start, end, point, lexicon), (before, word) => ({
          romaji: `${before.romaji} ${word.romaji}`.trim(),
          isSure: before.isSure && word.isSure,
          cost: before.cost + word.cost,
        })),
      );
    upTo[end] = likeliest(options, soundKey);
  }
  return upTo[name.length]!;
}
