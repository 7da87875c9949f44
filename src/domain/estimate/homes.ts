import { yearOf, type Quarter } from '../quarter';
import type { Rows } from '../sales';
import { buildingAge } from '../transaction';
import { FLOOR_PLANS, STRUCTURES, ZONES, type Zone } from '../vocabulary';
import { gather, pick } from './columns';
import type { DistrictPoint, HomeFacts } from './home-facts';
import type { Steps } from './steps';

const KM_PER_DEGREE = 111.195;
/** A house this old sells much as its bare plot would. */
const WORN_OUT_YEARS = 40;
/** Beyond this age, a building loses no more. */
const OLDEST_YEARS = 70;
/** The least that the Building Standards Act lets a new house face. */
const LEGAL_ROAD_M = 4;
const RURAL_ZONES: (Zone | null)[] = ['urbanisationControl', 'undivided', 'quasiPlanning', 'outsidePlanning'];

/** Where and when the traits of one municipality's homes are measured from. */
export interface Frame {
  asOf: Quarter;
  districts: readonly DistrictPoint[];
}

const codeIn = <Word>(words: readonly Word[], word: Word | null) =>
  word === null ? NaN : words.indexOf(word);
/** Lengths under 2 m or over 15 m change a price no further. */
const logMetres = (metres: number) => Math.log(Math.min(15, Math.max(2, metres)));

function traitsOf(facts: HomeFacts, { asOf, districts }: Frame) {
  const districtCodes = new Map(districts.map(({ key }, code) => [key, code]));
  const lngScale = Math.cos(((districts[0]?.centre.lat ?? 0) * Math.PI) / 180);
  const ageYears = (row: number) => {
    const year = facts.buildingYear(row);
    return year === null ? null : buildingAge(yearOf(facts.quarter(row)), year);
  };
  return {
    eastKm: (row) => facts.district(row).centre.lng * lngScale * KM_PER_DEGREE,
    northKm: (row) => facts.district(row).centre.lat * KM_PER_DEGREE,
    district: (row) => districtCodes.get(facts.district(row).key) ?? -1,
    yearsAgo: (row) => (asOf - facts.quarter(row)) / 4,

    logLand: (row) => Math.log(facts.landAreaSqm(row) ?? NaN),
    logFloor: (row) => Math.log(facts.floorAreaSqm(row) ?? NaN),
    /** From 0 for a studio, which investors buy for its rent, to 1 for a family's home. */
    forFamilies: (row) => 1 / (1 + (35 / (facts.floorAreaSqm(row) ?? Infinity)) ** 6),
    /** The same as `logFloor` but for a constant, and 0 on bare land. */
    houseSize: (row) => Math.log((facts.floorAreaSqm(row) ?? 100) / 100),
    isBare: (row) => Number(facts.floorAreaSqm(row) === null),
    buildingYear: (row) => facts.buildingYear(row) ?? NaN,
    decadesOld: (row) => Math.min(OLDEST_YEARS, ageYears(row) ?? 0) / 10,
    /** From 0 when new to 1 when worn out, or with no building. */
    wear: (row) => Math.min(1, (ageYears(row) ?? Infinity) / WORN_OUT_YEARS),

    structure: (row) => codeIn(STRUCTURES, facts.structure(row)),
    isNotWood: (row) => Number((facts.structure(row) ?? 'wood') !== 'wood'),
    /** About a third of flats are, so that stands for "not recorded". */
    isRenovated: (row) => Number(facts.renovated(row) ?? 0.3),
    floorPlan: (row) => codeIn(FLOOR_PLANS, facts.floorPlan(row)),
    hasLivingRoom: (row) => Number(facts.floorPlan(row)?.includes('L') ?? 0.5),

    zone: (row) => codeIn(ZONES, facts.zone(row)),
    isRural: (row) => Number(RURAL_ZONES.includes(facts.zone(row))),
    /** The floor-area ratio that the zone allows. */
    ratio: (row) => facts.floorAreaRatioPct(row) ?? NaN,
    logRatio: (row) => Math.log((facts.floorAreaRatioPct(row) || 200) / 200),
    logRoad: (row) => logMetres(facts.roadWidthM(row) ?? 5) - Math.log(5),
    logFrontage: (row) => logMetres(facts.frontageM(row) ?? 8) - Math.log(8),
    /** From 0 on a road of legal width to 1 on none. */
    poorAccess: (row) =>
      facts.roadKind(row) === 'none'
        ? 1
        : Math.max(0, Math.log(LEGAL_ROAD_M) - logMetres(facts.roadWidthM(row) ?? LEGAL_ROAD_M)),
    isOnPrivateRoad: (row) => Number(facts.roadKind(row) === 'private'),
    isIrregular: (row) => Number(facts.landShape(row) === 'irregular'),
    isFlag: (row) => Number(facts.landShape(row) === 'flag'),
  } satisfies Record<string, (row: number) => number>;
}

export type Trait = keyof ReturnType<typeof traitsOf>;

/**
 * Homes as the model sees them: a column of numbers for each trait. An unknown word, area or year is `NaN`,
 * and any other unknown takes a typical value.
 */
export type Homes = Record<Trait, Float64Array>;

export const countOf = (homes: Homes): number => homes.district.length;

const traitsIn = (record: Record<Trait, unknown>) => Object.keys(record) as Trait[];

const mapTraits = (like: Homes, columnOf: (trait: Trait) => Float64Array) =>
  Object.fromEntries(traitsIn(like).map((trait) => [trait, columnOf(trait)])) as Homes;

export function* tabulateHomes(facts: HomeFacts, rows: Rows, frame: Frame): Steps<Homes> {
  const [traits, homes] = [traitsOf(facts, frame), {} as Homes];
  for (const trait of traitsIn(traits)) {
    yield;
    homes[trait] = gather(rows, traits[trait]);
  }
  return homes;
}

export const pickHomes = (homes: Homes, positions: readonly number[]): Homes =>
  mapTraits(homes, (trait) => pick(homes[trait], positions));

export const joinHomes = (tables: readonly Homes[]): Homes =>
  tables.reduce((first, second) =>
    mapTraits(first, (trait) => {
      const column = new Float64Array(countOf(first) + countOf(second));
      column.set(first[trait]);
      column.set(second[trait], countOf(first));
      return column;
    }),
  );
