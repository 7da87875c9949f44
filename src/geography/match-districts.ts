import type { MultiPolygon } from 'geojson';
import { isDistrictName, looseName } from './district-name';
import type { LngLat, MunicipalityFile } from './file-formats';
import { createClaimFinder } from './find-claim';
import { CLAIM_KINDS, type Claim } from './name-index';
import { outlineOf } from './pieces';
import { innermostPoint } from './shapes';
import type { District, Municipality } from './types';

const NO_DISTRICT: Claim = { kind: 'town', name: '' };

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
  // Merging is most of the work, and the next search here will want the same outlines.
  const grounds = new Map<string, { outline: MultiPolygon; pin: LngLat }>();

  /** The distinct places that the names stand for, each with its spellings among them. */
  function placesOf(names: readonly string[]) {
    const places = new Map<string, { claim: Claim; spellings: string[] }>();
    for (const name of [...new Set(names)].sort()) {
      const claim = isDistrictName(name) ? findClaim(name) : NO_DISTRICT;
      const id = claim?.name ?? `unknown ${looseName(name)}`;
      if (!places.has(id)) places.set(id, { claim: claim ?? { kind: 'town', name }, spellings: [] });
      places.get(id)!.spellings.push(name);
    }
    return [...places.values()].sort((a, b) => byPrecedence(a.claim, b.claim));
  }

  function groundOf(pieces: number[], knownPin: LngLat | undefined) {
    const id = pieces.join();
    if (!grounds.has(id)) {
      const outline = outlineOf(file.topology, pieces);
      grounds.set(id, { outline, pin: knownPin ?? innermostPoint(outline.coordinates) });
    }
    return grounds.get(id)!;
  }

  function toDistrict(claim: Claim, name: string, pieces: number[]): District {
    const isWhole = pieces.length === claim.pieces?.length;
    const { outline, pin } =
      pieces.length > 0
        ? groundOf(pieces, isWhole ? claim.pin : undefined)
        : { outline: null, pin: claim.point };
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

  return (rawNames) => {
    const names = rawNames.map((name) => name.trim());
    const taken = new Set<number>();
    const districts = new Map<string, District>();
    for (const { claim, spellings } of placesOf(names)) {
      const pieces = claim.pieces?.filter((piece) => !taken.has(piece)) ?? [];
      for (const piece of pieces) taken.add(piece);
      const district = toDistrict(claim, spellings.length === 1 ? spellings[0]! : claim.name, pieces);
      for (const spelling of spellings) districts.set(spelling, district);
    }
    return names.map((name) => districts.get(name)!);
  };
}
