export const ORDERS = ['descending', 'ascending'] as const;
export type Order = (typeof ORDERS)[number];

/** Items with no value (`null` or `NaN`) come last either way. Ties keep their order, on any engine. */
export function sortedBy<T>(items: readonly T[], valueOf: (item: T) => number | null, order: Order): T[] {
  const sign = order === 'ascending' ? 1 : -1;
  const keys = items.map((item) => {
    const value = valueOf(item) ?? NaN;
    return Number.isNaN(value) ? Infinity : sign * value;
  });
  return keys
    .map((_, index) => index)
    .sort((a, b) => keys[a]! - keys[b]! || a - b)
    .map((index) => items[index]!);
}

export interface Placed<T> {
  item: T;
  /** From 1, and shared by equal values. `null` for an item that is set apart. */
  place: number | null;
}

/** Ranks the items that have a value worth trusting. The others follow, in the same order but with no place. */
export function rank<T>(
  items: readonly T[],
  valueOf: (item: T) => number | null,
  isTrusted: (item: T) => boolean,
  order: Order,
): { ranked: Placed<T>[]; setApart: Placed<T>[] } {
  const [ranked, setApart]: [Placed<T>[], Placed<T>[]] = [[], []];
  for (const item of sortedBy(items, valueOf, order)) {
    const above = ranked[ranked.length - 1];
    if (valueOf(item) === null || !isTrusted(item)) setApart.push({ item, place: null });
    else if (above && valueOf(above.item) === valueOf(item)) ranked.push({ item, place: above.place });
    else ranked.push({ item, place: ranked.length + 1 });
  }
  return { ranked, setApart };
}
