/** A change to one document, as plain data so that it can wait in the journal. */
export interface Change<T> {
  id: string;
  /** The document to add if there is none. `null` removes it instead. */
  initial: T | null;
  /** The fields to set. The others stay as they are stored. */
  patch?: Partial<T>;
  /** Epoch milliseconds. */
  changedAt: number;
  /** It comes from the journal, perhaps of a tab that is still open. */
  isReplayed?: boolean;
}

/** A document carries the time of its last change, so that an older one is never replayed over it. */
export type Stamped<T> = T & { changedAt?: number };

export function applyChange<T>(document: Stamped<T> | undefined, change: Change<T>): Stamped<T> | undefined {
  const { initial, patch, changedAt, isReplayed } = change;
  if (isReplayed && changedAt < (document?.changedAt ?? 0)) return document;
  if (initial === null) return undefined;
  return document && !patch ? document : { ...(document ?? initial), ...patch, changedAt };
}
