import { group } from 'd3-array';
import { foldName, looseName } from '@/geography/district-name';
import { metresBetween } from './distance';
import type { Town } from './towns';

/** Towns of one name that lie further apart than this are namesakes. */
const SAME_PLACE_METRES = 2000;

const lieTogether = (a: Town, b: Town) =>
  a.points.length === 0 ||
  b.points.length === 0 ||
  a.points.some((from) => b.points.some((to) => metresBetween(from, to) <= SAME_PLACE_METRES));

/** Makes one town of 下藤沢 and 大字下藤沢, unless the census has an area for each, as for 芝 and 大字芝. */
export function joinSpellings(towns: readonly Town[], censusNames: readonly string[]): Town[] {
  const written = new Set(censusNames);
  const folded = new Set(censusNames.map(foldName));
  return [...group(towns, (town) => looseName(town.name)).values()].flatMap((alike) => {
    if (alike.length === 1) return alike;
    const kept = alike.filter(({ name }) => written.has(name)).map((town) => ({ ...town }));
    const hasOwnArea = ({ name }: Town) =>
      folded.has(foldName(name)) && !kept.some((other) => foldName(other.name) === foldName(name));
    const others = alike.filter(({ name }) => !written.has(name));
    for (const town of others.sort((a, b) => Number(hasOwnArea(b)) - Number(hasOwnArea(a)))) {
      const twin = hasOwnArea(town) ? undefined : kept.find((other) => lieTogether(other, town));
      if (twin) {
        twin.romaji ??= town.romaji;
        twin.points = [...twin.points, ...town.points];
        twin.rows = [...twin.rows, ...town.rows];
      } else kept.push({ ...town });
    }
    return kept;
  });
}
