/** A change to one document, as plain data so that it can wait in the journal. */
export interface Change<T> {
  id: string;
  /** The document to add if there is none. `null` removes it instead. */
  initial: T | null;
  /** The fields to set. The others stay as they are stored. */
  patch?: Partial<T>;
}

export function applyChange<T>(document: T | undefined, { initial, patch }: Change<T>): T | undefined {
  if (initial === null) return undefined;
  return patch ? { ...(document ?? initial), ...patch } : (document ?? initial);
}
