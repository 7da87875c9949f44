import { firm, fixed, free, loose, over, recentYearsAgo, under, type Market } from './market';

const roomForTwo = over(135, 'logLand');
const smallPlot = under(70, 'logLand');

/** The tuned constants for houses and bare land. They stand on the same ground, so each learns from the other. */
export const PLOTS: Market = {
  types: ['landWithBuilding', 'land'],
  terms: [firm(-0.04, 'yearsAgo'), firm(0, recentYearsAgo)],
  parts: [
    {
      logArea: 'logLand',
      terms: [
        loose(0.38, 'isBare'),
        // A bare plot too large for one house goes to a developer, who pays less.
        loose(-0.15, (homes, at) => homes.isBare[at]! * Math.min(0.5, roomForTwo(homes, at))),
        loose(-0.28, smallPlot),
        loose(-0.07, over(200, 'logLand')),
        loose(0.15, 'logRatio'),
        free(-0.7, 'isRural'),
        loose(-0.53, 'poorAccess'),
        fixed(0.08, 'logRoad'),
        fixed(-0.09, 'isOnPrivateRoad'),
        fixed(0.13, 'logFrontage'),
        fixed(-0.16, 'isIrregular'),
        fixed(-0.24, 'isFlag'),
      ],
    },
    {
      logArea: 'logFloor',
      terms: [
        free(0.7, () => 1),
        loose(-0.15, 'houseSize'),
        firm(-0.33, 'decadesOld'),
        loose(-0.3, (homes, at) => Math.max(0, homes.decadesOld[at]! - 2)),
        loose(0.2, 'isNotWood'),
      ],
    },
  ],
  layers: [
    // The place.
    { size: (homes, at) => 0.19 + 0.18 * homes.wear[at]!, reachKm: 10, gaps: {}, mismatches: {} },
    // Homes like it nearby.
    {
      size: (homes, at) => 0.09 + 0.12 * homes.wear[at]!,
      reachKm: 4,
      gaps: {
        logLand: 0.8,
        isBare: 0.2,
        houseSize: 0.4,
        wear: 0.35,
        logRoad: 0.3,
        logFrontage: 0.1,
        yearsAgo: 0.08,
      },
      mismatches: { ratio: 0.22, zone: 0.13 },
    },
    // Plots cut from one site and sold together.
    {
      size: () => 0.065,
      reachKm: 0,
      gaps: { logLand: 7, logRoad: 7, yearsAgo: 0.6 },
      mismatches: { buildingYear: 1, ratio: 3 },
    },
  ],
  noise: (homes, at) =>
    (0.04 + 0.19 * homes.wear[at]! - 0.08 * homes.isBare[at]!) *
    Math.exp(
      0.8 * (homes.poorAccess[at]! + homes.isRural[at]!) +
        0.4 * (homes.isIrregular[at]! + smallPlot(homes, at)),
    ),
};
