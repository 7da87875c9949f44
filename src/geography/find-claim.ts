import { foldName, looseName, withoutChome, withoutNotes, withoutOaza } from './district-name';
import type { MunicipalityFile, TownEntry } from './file-formats';
import { findGroup, findSchoolDistrict, GROUP_ENDING } from './find-group';
import { indexNames, piecesOf, type Claim, type NameIndex } from './name-index';

/** Finds what a name stands for in one municipality. The answer never depends on other names. */
export function createClaimFinder(file: MunicipalityFile): (name: string) => Claim | undefined {
  const townsByName = new Map(file.towns.map((town) => [town.name, town]));
  let built: NameIndex | undefined;
  // Nearly every name is spelt as in the gazetteer, and then nothing needs folding.
  const index = () => (built ??= indexNames(file));

  function findTown(name: string): TownEntry | undefined {
    if (townsByName.has(name)) return townsByName.get(name);
    const folded = foldName(name);
    const loose = withoutOaza(folded);
    const alike = index().towns.filter((each) => each.loose === loose);
    const nearest =
      alike.find((each) => each.folded === folded) ??
      // 字芝 is nearer to 大字芝 than to 芝.
      alike.find((each) => (each.folded === loose) === (folded === loose)) ??
      alike[0];
    return nearest?.entry;
  }

  function claimOfTown(town: TownEntry): Claim {
    const claim: Claim = { ...town, kind: 'town' };
    if (town.pieces) return claim;
    // The gazetteer lists 知念 beside 知念字山里 and the rest, which hold all its ground.
    const heads = file.towns.some(
      ({ name }) => name.startsWith(town.name) && /^大?字/.test(name.slice(town.name.length)),
    );
    const group = heads ? findGroup(file, index(), looseName(town.name)) : undefined;
    return group ? { ...group, ...town } : claim;
  }

  function findCensusName(loose: string): Claim | undefined {
    const named = index().pieces.filter((each) => each.loose === loose);
    const headsTowns =
      GROUP_ENDING.test(loose) &&
      index().towns.some((each) => each.loose.startsWith(loose) && !each.entry.hasChome);
    if (!named[0] || headsTowns) return undefined;
    const pieces = piecesOf(named);
    // The census's 三崎町 is all of 神田三崎町, and so another name for it.
    const town = file.towns.find((each) => !each.isInferred && each.pieces?.join() === pieces.join());
    return town ? claimOfTown(town) : { kind: 'census-name', name: named[0].entry.name, pieces };
  }

  return (name) => {
    const town = findTown(name) ?? findTown(withoutChome(withoutNotes(name)));
    if (town) return claimOfTown(town);
    const loose = looseName(withoutNotes(name));
    if (!loose) return undefined;
    return findCensusName(loose) ?? findSchoolDistrict(index(), loose) ?? findGroup(file, index(), loose);
  };
}
