import { withoutOaza } from '@/geography/district-name';

export interface Kinship {
  /** The characters that the two names share. */
  shared: string;
  /**
   * - `section`: the census name is a 小字 of the town, as 山目字前田 is of 山目.
   * - `oaza`: its 大字 is the town without the former municipality. 小梨 is 千厩町小梨.
   * - `ending`: it ends with the town. Kyoto's 葵下鴨西梅ノ木町 has a school district in front.
   * - `beginning`: it starts with the town, as 日根野西上 does with 日根野.
   * - `overlap`: each has something that the other lacks. 河守清水 is in 大江町河守.
   */
  kind: 'section' | 'oaza' | 'ending' | 'beginning' | 'overlap';
}

/** Endings that too many names share to mean anything. */
const COMMON_ENDING = /^(.?[町区村台丘]|.?ケ丘|新田|団地|\d+.?|.)$/;

/** How a census name is related to a town's name that it differs from. Both are folded. */
export function kinship(areaName: string, townName: string): Kinship | undefined {
  // Every kind shares one of the town's last two characters, and few pairs do.
  if (!areaName.includes(townName.slice(-1)) && !areaName.includes(townName.slice(-2, -1))) return undefined;
  const area = withoutOaza(areaName);
  const town = withoutOaza(townName);
  if (!area || !town) return undefined;

  const stem = town.replace(/(?<=.)[町免]$/, '');
  const oaza = areaName.replace(/^大?字|大字/g, '').split(/小?字/)[0]!;
  if (oaza === town) return { shared: town, kind: 'section' };
  if (oaza && (town.endsWith(oaza) || oaza === stem)) return { shared: oaza, kind: 'oaza' };
  if (area.startsWith(town)) return { shared: town, kind: 'beginning' };
  if (area.endsWith(town) && town.length > 1) return { shared: town, kind: 'ending' };

  for (let start = 0; start < stem.length; start++) {
    const shared = [town.slice(start), stem.slice(start)].find((tail) => area.includes(tail));
    if (!shared) continue;
    const isWholeOaza = shared === town || (stem[start - 1] === '町' && area.startsWith(shared));
    return isWholeOaza || !COMMON_ENDING.test(shared) ? { shared, kind: 'overlap' } : undefined;
  }
  return undefined;
}
