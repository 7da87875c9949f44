import { foldName, isDistrictName, withoutOaza } from './district-name';
import type { MunicipalityFile } from './file-formats';
import { CLAIM_KINDS, createClaimFinder, type Claim } from './find-claim';
import { outlineOf } from './pieces';
import { innermostPoint } from './shapes';
import type { District, Municipality } from './types';

/** Of two groups, the one with the longer name lies within the other. */
const byPrecedence = (a: Claim, b: Claim) =>
  CLAIM_KINDS.indexOf(a.kind) - CLAIM_KINDS.indexOf(b.kind) ||
  b.name.length - a.name.length ||
  (a.name < b.name ? -1 : 1);

/** Gives the districts of one municipality for MLIT's names, position for position. */
export function createDistrictMatcher(
  { code, centre }: Pick<Municipality, 'code' | 'centre'>,
  file: MunicipalityFile,
): (names: readonly string[]) => District[] {
  const findClaim = createClaimFinder(file);

  function claimOf(name: string): Claim {
    if (!isDistrictName(name)) return { kind: 'town', name: '' };
    return findClaim(name) ?? { kind: 'town', name: withoutOaza(foldName(name)) || name };
  }

  function toDistrict(claim: Claim, name: string, pieces: number[]): District {
    const outline = pieces.length > 0 ? outlineOf(file.topology, pieces) : null;
    const isWhole = pieces.length === claim.pieces?.length;
    const pin = outline ? (isWhole && claim.pin) || innermostPoint(outline.coordinates) : claim.point;
    return {
      key: `${code}/${claim.name}`,
      municipalityCode: code,
      name,
      romaji: claim.romaji ?? null,
      centre: pin ? { lat: pin[1], lng: pin[0] } : centre,
      outline,
      ...(outline && claim.isInferred && { isInferred: true }),
      placement: outline ? 'outline' : pin ? 'point' : 'municipality',
    };
  }

  return (names) => {
    const places = new Map<string, { claim: Claim; spellings: string[] }>();
    const placeNames = names.map((raw) => {
      const name = raw.trim();
      const claim = claimOf(name);
      if (!places.has(claim.name)) places.set(claim.name, { claim, spellings: [] });
      places.get(claim.name)!.spellings.push(name);
      return claim.name;
    });

    const taken = new Set<number>();
    const districts = new Map<string, District>();
    for (const { claim, spellings } of [...places.values()].sort((a, b) => byPrecedence(a.claim, b.claim))) {
      const pieces = claim.pieces?.filter((piece) => !taken.has(piece)) ?? [];
      for (const piece of pieces) taken.add(piece);
      const name = spellings.includes(claim.name) ? claim.name : spellings.sort()[0]!;
      districts.set(claim.name, toDistrict(claim, name, pieces));
    }
    return placeNames.map((name) => districts.get(name)!);
  };
}
