import { ascending, range } from 'd3-array';
import { GEOGRAPHY_VERSION } from '@/geography/file-formats';
import type { NamePage, SpotKind } from '@/geography/places/index-formats';
import { soundKey, writtenKey } from '@/geography/places/name-keys';
import type { Spot } from './spots';

/** About 20 kB compressed. */
const ROWS_PER_PAGE = 3000;

/** 西鉄福岡(天神) and 元町・中華街 are found by either half too. */
export const namesOf = ({ name }: Spot): string[] => [
  ...new Set([name.replace(/\(.*/, ''), ...name.split(/[()・]/).filter(Boolean)]),
];

function keysOfSpot(spot: Spot): string[] {
  const written = [spot.name.replace(/[()]/g, ''), ...namesOf(spot)].map(writtenKey);
  const sounds = [spot.romaji ?? '', ...spot.otherReadings].map(soundKey);
  return [...new Set([...written, ...sounds])].filter(Boolean);
}

/** Every name of the spots of one kind, in order of key, cut into pages. `spots` go by municipality. */
export function namePages(spots: Spot[][], kind: SpotKind): NamePage[] {
  const rows = spots
    .flatMap((own, municipality) =>
      own.flatMap((spot, position) =>
        spot.kind === kind ? keysOfSpot(spot).map((key) => ({ key, municipality, position, spot })) : [],
      ),
    )
    .sort((a, b) => ascending(a.key, b.key));

  return range(0, rows.length, ROWS_PER_PAGE).map((start) => {
    const page = rows.slice(start, start + ROWS_PER_PAGE);
    return {
      version: GEOGRAPHY_VERSION,
      keys: page.map(({ key }) => key),
      municipalities: page.map(({ municipality }) => municipality),
      positions: page.map(({ position }) => position),
      weights: page.map(({ spot }) => spot.weight),
    };
  });
}
