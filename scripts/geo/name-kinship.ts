import { withoutOaza } from '@/geography/district-name';

export interface Kinship {
  /** The characters that the two names share. */
  shared: string;
  /** One name is all of the other but for what plainly stands before or after it. */
  isClose: boolean;
}

/** Endings that too many names share to mean anything. */
const COMMON_ENDING = /^(.?[町区村台丘]|.?ケ丘|新田|団地|\d+.?|.)$/;

/** How a census name is related to a town's name that it differs from. Both are folded. */
export function kinship(areaName: string, townName: string): Kinship | undefined {
  const area = withoutOaza(areaName);
  const town = withoutOaza(townName);
  if (!area || !town) return undefined;

  // 山目字前田 is in 山目, and 小梨字尖ノ森 in 千厩町小梨.
  const oaza = areaName
    .replace(/^大?字/, '')
    .replace('大字', '')
    .split('字')[0]!;
  if (oaza && town.endsWith(oaza)) return { shared: oaza, isClose: true };
  // Kyoto's census names start with a school district: 葵下鴨西梅ノ木町.
  if (area.endsWith(town)) return { shared: town, isClose: town.length > 1 };
  if (area.includes(town)) return { shared: town, isClose: false };

  // Each has something that the other lacks: 河守清水 is in 大江町河守, and 西八田渕垣 is 渕垣町.
  const stem = town.replace(/[町免]$/, '');
  if (area === stem) return { shared: stem, isClose: true };
  for (let start = 0; start < stem.length; start++) {
    const shared = [town.slice(start), stem.slice(start)].find((tail) => area.includes(tail));
    if (!shared) continue;
    const isWholeOaza = (start === 0 || stem[start - 1] === '町') && area.startsWith(shared);
    return isWholeOaza || !COMMON_ENDING.test(shared) ? { shared, isClose: false } : undefined;
  }
  return undefined;
}
