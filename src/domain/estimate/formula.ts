import type { Homes } from './homes';
import { readAll, type Market, type Term } from './market';

/** The municipality's price level comes first. It has no usual value, so the sales alone set it. */
const LEVEL: Term = { usual: 0, leeway: Infinity, value: () => 1 };

/** In the order of a formula's effects, each with the position of its part, or -1 for the whole price. */
export const termsOf = (market: Market): (Term & { part: number })[] => [
  ...[LEVEL, ...market.terms].map((term) => ({ ...term, part: -1 })),
  ...market.parts.flatMap(({ terms }, part) => terms.map((term) => ({ ...term, part }))),
];

/** A market's formula, laid over some homes. */
export class Formula {
  private readonly terms: { part: number; values: Float64Array }[];

  constructor(
    private readonly market: Market,
    private readonly homes: Homes,
  ) {
    this.terms = termsOf(market).map(({ part, value }) => ({ part, values: readAll(homes, value) }));
  }

  /** Each home's log price under `effects`, and how fast those move with any one effect. */
  evaluate(effects: readonly number[]): { logPrices: Float64Array; slopesOf(term: number): Float64Array } {
    // Bare land has no floor area, so its building is worth nothing.
    const parts = this.market.parts.map(({ logArea }, part) =>
      this.addTerms(this.homes[logArea].slice(), part, effects).map((log) => Math.exp(log) || 0),
    );
    const totals = parts.reduce((sums, part) => sums.map((sum, at) => sum + part[at]!));
    return {
      logPrices: this.addTerms(totals.map(Math.log), -1, effects),
      slopesOf: (term) => {
        const { part, values } = this.terms[term]!;
        const worth = parts[part];
        return worth ? values.map((value, at) => (value * worth[at]!) / totals[at]!) : values;
      },
    };
  }

  private addTerms(sums: Float64Array, ofPart: number, effects: readonly number[]): Float64Array {
    this.terms.forEach(({ part, values }, term) => {
      if (part !== ofPart) return;
      const effect = effects[term]!;
      for (let at = 0, count = sums.length; at < count; at++) sums[at]! += effect * values[at]!;
    });
    return sums;
  }
}
