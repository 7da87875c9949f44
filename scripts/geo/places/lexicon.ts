import type { LngLat } from '@/geography/file-formats';
import { writtenKey } from '@/geography/places/name-keys';
import { capitalised } from '../romaji';

/** How a name is read, and where. */
export interface Reading {
  name: string;
  romaji: string;
  points: LngLat[];
  /** True for a part cut from a longer name, whose sound may have changed in the joining. */
  isPart?: boolean;
}

/** The readings of each name, by its written key. */
export type Lexicon = Map<string, Reading[]>;

const AFFIXES = [
  [/^[東西南北上下]/, /^(higashi|nishi|minami|kita|kami|shimo) ?/i],
  [/[町村東西南北台]$/, / ?(cho|machi|mura|higashi|nishi|minami|kita|dai)$/i],
] as const;

/** 東日暮里 shows how 日暮里 is read. */
const withoutAffix = ({ name, romaji }: Reading) =>
  AFFIXES.filter(([written, said]) => written.test(name) && said.test(romaji)).map(([written, said]) => ({
    name: name.replace(written, ''),
    romaji: romaji.replace(said, ''),
  }));

/** 吉祥寺本町, `Kichijoji Honcho`, shows how 吉祥寺 is read, given that 本町 can be `Honcho`. */
function halves({ name, romaji }: Reading, lexicon: Lexicon) {
  const words = romaji.split(' ');
  for (let cut = 1; words.length === 2 && cut < name.length; cut++) {
    const parts = [name.slice(0, cut), name.slice(cut)].map((name, at) => ({ name, romaji: words[at]! }));
    const isKnown = parts.some((part) =>
      lexicon.get(writtenKey(part.name))?.some((known) => known.romaji === part.romaji),
    );
    if (isKnown || (name[cut - 1] === '町' && /(cho|machi)$/.test(words[0]!))) return parts;
  }
  return [];
}

/** Gathers the readings of whole names, and those of the parts that they can be cut into. */
export function buildLexicon(known: readonly Reading[]): Lexicon {
  const lexicon: Lexicon = new Map();
  const add = (reading: Reading) => {
    const key = writtenKey(reading.name);
    const readings = lexicon.get(key) ?? [];
    const same = readings.find(
      ({ romaji, isPart }) => romaji === reading.romaji && isPart === reading.isPart,
    );
    if (same) same.points.push(...reading.points);
    else lexicon.set(key, [...readings, { ...reading, points: [...reading.points] }]);
  };
  known.forEach(add);
  for (const partsOf of [halves, withoutAffix]) {
    for (const whole of [...lexicon.values()].flat()) {
      for (const { name, romaji } of partsOf(whole, lexicon)) {
        if (name && romaji) add({ ...whole, name, romaji: capitalised(romaji), isPart: true });
      }
    }
  }
  return lexicon;
}
