import { against, firm, loose, over, recentYearsAgo, under, type Market } from './market';

/** The tuned constants for condominiums. */
export const FLATS: Market = {
  types: ['condominium'],
  terms: [
    firm(-0.045, 'yearsAgo'),
    firm(0, recentYearsAgo),
    firm(-0.03, (homes, at) => homes.yearsAgo[at]! * homes.forFamilies[at]!),
    loose(-0.03, 'forFamilies'),
    loose(-0.1, against(50, 'logFloor')),
    loose(0.27, under(30, 'logFloor')),
    loose(0.17, over(65, 'logFloor')),
    firm(-0.28, 'decadesOld'),
    firm(0.03, (homes, at) => (homes.decadesOld[at]! - 2) * homes.forFamilies[at]!),
    firm(0.08, (homes, at) => homes.decadesOld[at]! * homes.isRenovated[at]!),
    firm(0.05, 'hasLivingRoom'),
    loose(0.04, 'logRatio'),
  ],
  parts: [{ logArea: 'logFloor', terms: [] }],
  layers: [
    // The place.
    { size: (homes, at) => 0.12 + 0.18 * homes.forFamilies[at]!, reachKm: 10, gaps: {}, mismatches: {} },
    // Flats like it nearby.
    {
      size: () => 0.11,
      reachKm: 10,
      gaps: { forFamilies: 1.1, logFloor: 0.45, buildingYear: 0.04, isRenovated: 0.45, yearsAgo: 0.1 },
      mismatches: { structure: 0.1 },
    },
    // Its own building.
    {
      size: (homes, at) => 0.055 + 0.04 * homes.forFamilies[at]!,
      reachKm: 0,
      gaps: { forFamilies: 1.4, logFloor: 0.4, buildingYear: 0.04 },
      mismatches: { buildingYear: 1, zone: 1.2, ratio: 1.2, structure: 0.3 },
    },
  ],
  noise: (homes, at) => 0.046 * Math.exp(homes.decadesOld[at]! * (0.31 - 0.15 * homes.isRenovated[at]!)),
};
