import type { KnownPropertyType } from '../transaction';
import type { Homes, Trait } from './homes';
import type { Weights } from './unlikeness';

// Every tuned constant of the estimate. Prices are in natural logs, so 0.1 is about 10%.

/** One influence on a price: its `usual` effect, and how far a municipality's own sales tend to move that. */
export interface Term {
  usual: number;
  leeway: number;
  valueAt(homes: Homes, at: number): number;
}

export interface Market {
  types: readonly KnownPropertyType[];
  /** Influences on the whole price. */
  terms: readonly Term[];
  /** A price is the sum of its parts, each an area times a price per m² with influences of its own. */
  parts: readonly { logArea: Trait; terms: readonly Term[] }[];
  /** How far prices stray from the formula together: by place, among homes alike, and on one site or street. */
  shared: { reachKm: number; place: number; alike: number; site: number };
  unlikeHome: Weights;
  unlikeSite: Weights;
  /** Scales all the ways in which one home's price strays. */
  volatilityAt(homes: Homes, at: number): number;
  /** How far one sale strays on its own. */
  noiseAt(homes: Homes, at: number): number;
}

const withLeeway =
  (leeway: number) =>
  (usual: number, value: Trait | Term['valueAt']): Term => ({
    usual,
    leeway,
    valueAt: typeof value === 'string' ? (homes, at) => homes[value][at]! : value,
  });
const [fixed, firm, loose, free] = [withLeeway(0), withLeeway(0.04), withLeeway(0.15), withLeeway(1)];

const under = (sqm: number, trait: Trait) => (homes: Homes, at: number) =>
  Math.max(0, Math.log(sqm) - homes[trait][at]!);
const over = (sqm: number, trait: Trait) => (homes: Homes, at: number) =>
  Math.max(0, homes[trait][at]! - Math.log(sqm));
const against = (sqm: number, trait: Trait) => (homes: Homes, at: number) =>
  homes[trait][at]! - Math.log(sqm);

const flatSize = against(50, 'logFloor');
const smallPlot = under(70, 'logLand');

const FLATS: Market = {
  types: ['condominium'],
  terms: [
    firm(-0.07, 'yearsAgo'),
    firm(-0.03, (homes, at) => homes.yearsAgo[at]! * flatSize(homes, at)),
    loose(-0.11, flatSize),
    loose(0.29, under(30, 'logFloor')),
    loose(0.1, over(65, 'logFloor')),
    firm(-0.26, 'decadesOld'),
    firm(0.02, (homes, at) => homes.decadesOld[at]! * flatSize(homes, at)),
    firm(0.09, (homes, at) => homes.decadesOld[at]! * homes.isRenovated[at]!),
    firm(0, (homes, at) => Math.max(0, homes.decadesOld[at]! - 3)),
    firm(0.07, 'hasLivingRoom'),
    loose(0, 'logRatio'),
  ],
  parts: [{ logArea: 'logFloor', terms: [] }],
  shared: { reachKm: 7, place: 0.5, alike: 0.21, site: 0.17 },
  unlikeHome: {
    gaps: { logFloor: 1, buildingYear: 0.036, isRenovated: 0.24, yearsAgo: 0.05 },
    mismatches: { structure: 0.13 },
  },
  unlikeSite: { gaps: {}, mismatches: { buildingYear: 1, zone: 1.5, ratio: 1 } },
  volatilityAt: () => 1,
  noiseAt: (homes, at) =>
    0.165 * Math.exp((homes.decadesOld[at]! - 2) * (0.33 - 0.26 * homes.isRenovated[at]!)),
};

/** Houses and bare land stand on the same ground, so each learns from the other's sales. */
const PLOTS: Market = {
  types: ['landWithBuilding', 'land'],
  terms: [firm(-0.04, 'yearsAgo')],
  parts: [
    {
      logArea: 'logLand',
      terms: [
        loose(0.45, 'isBare'),
        loose(-0.23, smallPlot),
        loose(-0.05, over(200, 'logLand')),
        loose(0.14, 'logRatio'),
        free(-0.9, 'isRural'),
        loose(-0.55, 'poorAccess'),
        fixed(0.08, 'logRoad'),
        fixed(-0.07, 'isOnPrivateRoad'),
        fixed(0.12, 'logFrontage'),
        fixed(-0.18, 'isIrregular'),
        fixed(-0.27, 'isFlag'),
      ],
    },
    {
      logArea: 'logFloor',
      terms: [
        free(0.7, () => 1),
        loose(-0.15, against(100, 'logFloor')),
        loose(-0.34, 'decadesOld'),
        loose(-0.27, (homes, at) => Math.max(0, homes.decadesOld[at]! - 2)),
        loose(0.2, 'isNotWood'),
      ],
    },
  ],
  shared: { reachKm: 7, place: 0.26, alike: 0.11, site: 0.06 },
  unlikeHome: {
    gaps: { logLand: 0.7, wear: 0.5, isBare: 0.16, logRoad: 0.2, logFrontage: 0.1, yearsAgo: 0.07 },
    mismatches: { ratio: 0.4 },
  },
  unlikeSite: { gaps: { logRoad: 1 }, mismatches: { buildingYear: 0.25, zone: 5, ratio: 5 } },
  volatilityAt: (homes, at) => Math.exp(0.8 * homes.wear[at]!),
  noiseAt: (homes, at) =>
    0.1 *
    Math.exp(
      0.4 * (homes.wear[at]! - homes.isBare[at]!) +
        0.85 * homes.poorAccess[at]! +
        0.28 * (homes.isIrregular[at]! + smallPlot(homes, at)),
    ),
};

/** `undefined` for farmland and forest, whose prices depend on what the records leave out. */
export const marketOf = (type: KnownPropertyType): Market | undefined =>
  [FLATS, PLOTS].find(({ types }) => types.includes(type));
