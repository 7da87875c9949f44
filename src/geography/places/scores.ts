import { distanceKm } from '../distance';
import type { LatLng, Municipality } from '../types';
import { lettersPerCharacter } from './name-keys';

// A place's score is how well its name matches, plus its weight, less a penalty for distance.

export const MATCH = {
  /** The text holds the name with a block number after it. */
  address: 80,
  /** The name begins with the text. Typed in full, it gets up to 40 more. */
  beginning: 60,
  /** The text is some other part of the name: 神保町 of 神田神保町. */
  part: 48,
  /** The text holds the name among other words. */
  mentioned: 38,
  /** The place holds, or lies in, the region that the text names. */
  related: 10,
};

/** Scores the keys that begin with `typed`: the less is left to type, the better. */
export function beginningScorer(typed: string, hasRegion: boolean): (key: string) => number {
  const letters = lettersPerCharacter(typed);
  // On its own, a short text is more likely the start of a well-known name than the whole of an obscure one.
  const inFull = MATCH.beginning + Math.min(40, 3 * letters * typed.length + (hasRegion ? 20 : 0));
  return (key) => (key === typed ? inFull : MATCH.beginning - 0.2 * letters * (key.length - typed.length));
}

/** A town weighs nothing. */
export const WEIGHT = { prefecture: 24, cityWithWards: 22, cityOrWard: 14, townOrVillage: 7 };
export const stationWeight = (lineCount: number): number => 5 + Math.min(lineCount, 7);

/** By municipality: 2 at 20 km, 5 at 300 km. */
export const distancePenalties = (municipalities: Municipality[], near: LatLng | undefined): number[] =>
  municipalities.map(({ centre }) => (near ? 1.2 * Math.log(1 + distanceKm(centre, near) / 5) : 0));
