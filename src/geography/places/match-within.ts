import { greatest } from 'd3-array';
import { kindOf } from './index-formats';
import type { Lookup } from './match-names';
import { isSoundKey, lettersPerCharacter } from './name-keys';
import { MATCH } from './scores';

/** Shorter text turns up inside names by chance. */
const MIN_LETTERS_INSIDE = 4;

/** How surely `text` is an address in the town called `key`, which it holds. 0 if it isn't. */
function addressScore(text: string, key: string): number {
  const start = text.indexOf(key);
  const letters = key.length * lettersPerCharacter(key);
  if (start > 0 && letters < MIN_LETTERS_INSIDE) return 0;
  const hasNumber = /^\d/.test(text.slice(start + key.length));
  // Earlier is better, since a building may be named after another town.
  return (hasNumber ? MATCH.address : MATCH.part) + Math.min(letters, 40) / 5 + (start === 0 ? 4 : 0);
}

/**
 * Offers the spots of one municipality whose names hold the text, and the town that the text holds,
 * wherever in it: Kyoto's addresses put streets first, and Western ones the building.
 */
export async function matchWithin({ index, keys, kinds, offer }: Lookup, municipality: number) {
  const spots = await index.spotsOf(municipality);
  for (const text of keys) {
    const mayBeInside = text.length * lettersPerCharacter(text) >= MIN_LETTERS_INSIDE;
    const addresses: { position: number; score: number }[] = [];
    index.keysOfSpots(spots, isSoundKey(text) ? 'sound' : 'written').forEach((key, position) => {
      const kind = kindOf(spots[position]!);
      if (!key || !kinds.includes(kind)) return;
      if (mayBeInside && key.includes(text)) {
        offer(municipality, position, MATCH.part + (key.endsWith(text) ? 8 : 0));
      }
      if (kind === 'town' && text.includes(key)) addresses.push({ position, score: addressScore(text, key) });
    });
    const best = greatest(addresses, ({ score }) => score);
    if (best?.score) offer(municipality, best.position, best.score);
  }
}

/** Offers all the spots of one municipality, after any real match. */
export async function listWithin({ index, kinds, offer }: Lookup, municipality: number) {
  (await index.spotsOf(municipality)).forEach((spot, position) => {
    if (kinds.includes(kindOf(spot))) offer(municipality, position, MATCH.related);
  });
}
