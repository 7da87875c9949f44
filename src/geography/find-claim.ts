import { foldName, withoutChome, withoutOaza } from './district-name';
import type { MunicipalityFile, TownEntry } from './file-formats';
import { adjoiningShare } from './pieces';
import { middlePoint } from './shapes';

/** Where two claims meet, the kind that comes first here keeps the ground. */
export const CLAIM_KINDS = ['census-name', 'town', 'group'] as const;

/** The place that a name stands for, and the ground that it has when no other name is there. */
export interface Claim extends TownEntry {
  kind: (typeof CLAIM_KINDS)[number];
}

/** MLIT files central Kyoto by school district, and the census puts that in front of each town. */
const SCHOOL_DISTRICT = /^(.+)学区$/;
/** A former municipality or a ward, which the names of its towns begin with. */
const GROUP_ENDING = /.[町村区]$/;
/** What tells the parts of one town apart: 神拝甲, 佐原イ, 古町通1番町. */
const PART_MARK = /^([甲乙丙丁戊己庚辛壬癸いろはにほへとイロハニホヘト]|\d+(番町|ノ町|区|番)?)$/;

const looseName = (name: string) => withoutOaza(foldName(name));

function indexNames({ towns, pieceNames, sections }: MunicipalityFile) {
  const keyed = (entry: TownEntry) => {
    const folded = foldName(entry.name);
    return { entry, folded, loose: withoutOaza(folded) };
  };
  return {
    towns: towns.map(keyed),
    pieces: pieceNames.flatMap((name, piece) => (name ? [keyed({ name, pieces: [piece] })] : [])),
    sections: sections.map(([name, point]) => keyed({ name, point })),
  };
}

const piecesOf = (named: { entry: TownEntry }[]) =>
  [...new Set(named.flatMap(({ entry }) => entry.pieces ?? []))].sort((a, b) => a - b);

/** The words that all the readings start with: `Kakogawacho` of `Kakogawacho Awazu` and its like. */
function sharedRomaji(towns: { entry: TownEntry }[]): string | undefined {
  const readings = towns.flatMap(({ entry }) => (entry.romaji?.includes(' ') ? [entry.romaji] : []));
  const words = readings[0]?.split(' ') ?? [];
  while (words.length > 0 && !readings.every((each) => each.startsWith(`${words.join(' ')} `))) words.pop();
  return words.join(' ') || undefined;
}

/** Finds what a name stands for in one municipality. The answer never depends on other names. */
export function createClaimFinder(file: MunicipalityFile): (name: string) => Claim | undefined {
  const townsByName = new Map(file.towns.map((town) => [town.name, town]));
  let index: ReturnType<typeof indexNames> | undefined;
  // Nearly every name is spelt as in the gazetteer, and then nothing needs folding.
  const names = () => (index ??= indexNames(file));

  function asTown(name: string): Claim | undefined {
    let town = townsByName.get(name);
    if (!town) {
      const folded = foldName(name);
      const loose = withoutOaza(folded);
      const alike = names().towns.filter((each) => each.loose === loose);
      const isMarked = (each: { folded: string }) => each.folded !== loose;
      town = (
        alike.find((each) => each.folded === folded) ??
        alike.find((each) => isMarked(each) === isMarked({ folded })) ??
        alike[0]
      )?.entry;
    }
    return town && { ...town, kind: 'town' };
  }

  function asCensusName(loose: string): Claim | undefined {
    const named = names().pieces.filter((each) => each.loose === loose);
    const pieces = piecesOf(named);
    if (!named[0]) return undefined;
    const town = file.towns.find((each) => !each.isInferred && each.pieces?.join() === pieces.join());
    return town ? { ...town, kind: 'town' } : { kind: 'census-name', name: named[0].entry.name, pieces };
  }

  function asSchoolDistrict(loose: string): Claim | undefined {
    const school = SCHOOL_DISTRICT.exec(loose)?.[1];
    if (!school) return undefined;
    // 七条第三 is not a part of 七条.
    const pieces = piecesOf(
      names().pieces.filter((each) => each.loose.startsWith(school) && each.loose[school.length] !== '第'),
    );
    return pieces.length > 0 ? { kind: 'group', name: loose, pieces } : undefined;
  }

  function asGroup(loose: string): Claim | undefined {
    const isMember = (each: { loose: string }) => each.loose.startsWith(loose);
    const towns = names().towns.filter(isMember);
    const members = [...towns, ...names().pieces.filter(isMember), ...names().sections.filter(isMember)];
    const pieces = piecesOf(members);
    const rests = new Set(members.map((each) => each.loose.slice(loose.length)));
    // 田中 is not 田中新田, nor 東 the sum of 東町 and 東山: the name must end at a seam, or its members adjoin.
    const endsAtSeam = GROUP_ENDING.test(loose) || [...rests].some((rest) => !rest || PART_MARK.test(rest));
    const isCluster = () =>
      rests.size > 1 && (pieces.length < 2 || adjoiningShare(file.topology, pieces) > 2 / 3);
    if (members.length === 0 || !(endsAtSeam || isCluster())) return undefined;
    const point = middlePoint(
      members.flatMap(({ entry }) => [entry.point ?? entry.pin].filter((at) => !!at)),
    );
    const isInferred = members.every(({ entry }) => !entry.pieces || entry.isInferred) || undefined;
    return { kind: 'group', name: loose, romaji: sharedRomaji(towns), pieces, point, isInferred };
  }

  return (name) => {
    const town = asTown(name) ?? asTown(withoutChome(name));
    if (town) return town;
    const loose = looseName(name);
    return loose ? (asCensusName(loose) ?? asSchoolDistrict(loose) ?? asGroup(loose)) : undefined;
  };
}
