import { looseName } from './district-name';
import type { MunicipalityFile } from './file-formats';
import { piecesOf, type Claim, type Named, type NameIndex } from './name-index';
import { adjoiningShare } from './pieces';
import { middlePoint } from './shapes';

/** MLIT files central Kyoto by school district, and the census puts that in front of each town. */
const SCHOOL_DISTRICT = '学区';
/** A former municipality or a ward, which the names of its towns begin with. */
export const GROUP_ENDING = /.([町村区]|地割)$/;
/** What tells the parts of one town apart: 神拝甲, 佐原イ, 古町通1番町. */
const PART_MARK = /^([甲乙丙丁戊己庚辛壬癸いろはにほへとイロハニホヘト]|\d+(番町|ノ町|区|番))$/;
const CLUSTER_SHARE = 2 / 3;

/** The start of a member's name that stands for `loose`, as it is written there. */
function asWritten(loose: string, { entry: { name } }: Named): string {
  let length = 1;
  while (length < name.length && looseName(name.slice(0, length)) !== loose) length++;
  return name.slice(0, length);
}

/** The words that all the readings start with: `Kakogawacho` of `Kakogawacho Awazu` and its like. */
function sharedRomaji(towns: Named[]): string | undefined {
  const readings = towns.flatMap(({ entry }) => (entry.romaji?.includes(' ') ? [entry.romaji] : []));
  const words = readings[0]?.split(' ') ?? [];
  while (words.length > 0 && !readings.every((each) => each.startsWith(`${words.join(' ')} `))) words.pop();
  return words.join(' ') || undefined;
}

/** 北1 does not start 北10条. */
const startsWith = (each: Named, start: string) =>
  each.loose.startsWith(start) && !/^\d\d/.test(each.loose.slice(start.length - 1));

export function findSchoolDistrict(index: NameIndex, loose: string): Claim | undefined {
  const school = loose.slice(0, -SCHOOL_DISTRICT.length);
  if (!school || !loose.endsWith(SCHOOL_DISTRICT)) return undefined;
  // 七条第三 is not a part of 七条.
  const members = index.pieces.filter(
    (each) => startsWith(each, school) && each.loose[school.length] !== '第',
  );
  if (!members[0]) return undefined;
  return { kind: 'group', name: asWritten(school, members[0]) + SCHOOL_DISTRICT, pieces: piecesOf(members) };
}

/** MLIT often gives only the start of a name: 加古川町 for 加古川町中津 and the other sixteen. */
export function findGroup(file: MunicipalityFile, index: NameIndex, loose: string): Claim | undefined {
  const isMember = (each: Named) => startsWith(each, loose);
  const towns = index.towns.filter((town) => isMember(town) && !town.entry.hasChome);
  // The census's 松尾毛賀 is the town 毛賀, which MLIT names for itself.
  const isWholeTown = (piece: Named) =>
    index.towns.some(
      (town) => piece.loose.endsWith(town.loose) && town.entry.pieces?.includes(piece.entry.pieces![0]!),
    );
  const members = [
    ...towns,
    ...index.pieces.filter((piece) => isMember(piece) && !isWholeTown(piece)),
    ...index.sections.filter(isMember),
  ];
  if (!members[0]) return undefined;

  // 田中 is not 田中新田, nor 東 the sum of 東町 and 東山: the name must end at a seam, or its members adjoin.
  const pieces = piecesOf(members);
  const rests = [...new Set(members.map((each) => each.loose.slice(loose.length)))];
  const endsAtSeam = GROUP_ENDING.test(loose) || rests.some((rest) => !rest || PART_MARK.test(rest));
  const isCluster = () =>
    rests.length > 1 && (pieces.length === 0 || adjoiningShare(file.topology, pieces) > CLUSTER_SHARE);
  if (!endsAtSeam && !isCluster()) return undefined;

  return {
    kind: 'group',
    name: asWritten(loose, members[0]),
    // Only there do the readings' words surely divide where the name does.
    romaji: GROUP_ENDING.test(loose) ? sharedRomaji(towns) : undefined,
    pieces,
    point: middlePoint(members.map(({ entry }) => entry.point ?? entry.pin).filter((point) => !!point)),
    isInferred: members.every(({ entry }) => !entry.pieces || entry.isInferred) || undefined,
  };
}
