export const LEDGER_ID = 'ledger';

/** The cache's entries, least recently used first. It stands apart so that using rows never rewrites them. */
export interface Ledger {
  id: string;
  sizes: [entryId: string, bytes: number][];
}

export function totalBytes(ledger: Ledger | undefined): number {
  const total = ledger?.sizes.reduce((sum, [, bytes]) => sum + bytes, 0) ?? 0;
  if (!Number.isFinite(total)) throw new Error("The cache's ledger is damaged.");
  return total;
}

/** Moves the used entries to the end. Their sizes are `undefined` where they were only read. */
export function recordUses(
  ledger: Ledger | undefined,
  uses: ReadonlyMap<string, number | undefined>,
): Ledger {
  const sizes = new Map(ledger?.sizes);
  uses.forEach((newBytes, id) => {
    const bytes = newBytes ?? sizes.get(id);
    sizes.delete(id);
    if (bytes !== undefined) sizes.set(id, bytes);
  });
  return { id: LEDGER_ID, sizes: Array.from(sizes) };
}

export const withoutEntries = (ledger: Ledger | undefined, ids: readonly string[]): Ledger | undefined =>
  ledger && { ...ledger, sizes: ledger.sizes.filter(([id]) => !ids.includes(id)) };

/** The entries that must go for the rest to fit. */
export function entriesToEvict(ledger: Ledger, maxBytes: number): string[] {
  const evicted: string[] = [];
  let excess = totalBytes(ledger) - maxBytes;
  for (const [id, bytes] of ledger.sizes) {
    if (excess <= 0) break;
    evicted.push(id);
    excess -= bytes;
  }
  return evicted;
}
