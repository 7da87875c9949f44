import { readType } from '../read-field';
import type { Rows, Sales } from '../sales';
import { cellsOf } from '../sales-columns';
import { lowest } from './columns';
import { factsOfSales, type DistrictPoint } from './home-facts';
import { tabulateHomes, type Homes } from './homes';
import { homeTest, rowsOfType } from './ordinary-sales';
import { runAtOnce } from './steps';
import { kmFrom, unlikeness, type Home, type Weights } from './unlikeness';

const SIMILAR_COUNT = 10;

/** What a buyer would call similar, in kilometres: a home 25% larger, or 8 years older, is as far off as one 1 km away. */
const UNLIKE_TO_A_BUYER: Weights = {
  gaps: {
    logLand: 3,
    logFloor: 4,
    buildingYear: 0.12,
    yearsAgo: 0.3,
    isRenovated: 0.3,
    isRural: 2,
    poorAccess: 1.5,
    logRoad: 0.3,
    isFlag: 0.3,
  },
  mismatches: { district: 0.3, buildingYear: 0.2, structure: 0.2, floorPlan: 0.2, zone: 0.2, ratio: 0.2 },
};

/** The positions of the ten `others` most like `home`, most alike first. */
export function mostSimilar(home: Home, others: Homes): number[] {
  const km = kmFrom(home, others);
  return lowest(
    unlikeness(home, others, UNLIKE_TO_A_BUYER).map((score, at) => score + km[at]!),
    SIMILAR_COUNT,
  );
}

/**
 * The ten other sales most like the one in `row`, of any type: homes for a home, and other premises for a shop.
 * `districts` go position for position with the table's distinct district names.
 */
export function similarSales(sales: Sales, districts: readonly DistrictPoint[], row: number): Rows {
  const isHome = homeTest(sales);
  const rows = rowsOfType(sales, cellsOf(sales, 'Type', readType)(row)).filter(
    (other) => other !== row && isHome(other) === isHome(row),
  );
  const facts = factsOfSales(sales, districts);
  const frame = { asOf: facts.quarter(row), districts };
  const sale = { homes: runAtOnce(tabulateHomes(facts, [row], frame)), at: 0 };
  return mostSimilar(sale, runAtOnce(tabulateHomes(facts, rows, frame))).map((at) => rows[at]!);
}
