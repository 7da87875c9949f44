import { LimitError, type Named, type NamedList, type Noted, type NotedList } from '../user-data-types';
import type { LiveCollection } from './live-collection';

/** Version 4. Hermes has no `crypto`, and these ids guard nothing. */
const randomUuid = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));

/** Now, or just after the newest entry, so that a new one always comes first. */
const timeAfter = (newest = 0) => Math.max(Date.now(), newest + 1);

/** `defaults` fills the fields that were added since a value was stored. */
export function createNamedList<T>(
  collection: LiveCollection<Named<T>>,
  defaults: T,
  limit: number,
): NamedList<T> {
  const view = collection.view((entries) =>
    entries
      .map(({ id, name, value, createdAt }) => ({ id, name, value: { ...defaults, ...value }, createdAt }))
      .sort((a, b) => b.createdAt - a.createdAt),
  );
  return {
    ...view,
    isUnreadable: () => collection.isUnreadable,
    async add(name, value) {
      if (!view.get()) await collection.ready;
      const entries = view.get()!;
      if (entries.length >= limit) throw new LimitError(`This list holds at most ${limit} entries.`);
      const entry = { id: randomUuid(), name, value, createdAt: timeAfter(entries[0]?.createdAt) };
      await collection.write({ id: entry.id, initial: entry });
      return entry;
    },
    remove: (id) => collection.write({ id, initial: null }),
  };
}

export function createNotedList<T>(collection: LiveCollection<Noted<T>>): NotedList<T> {
  const view = collection.view((entries) => entries.slice().sort((a, b) => b.savedAt - a.savedAt));
  return {
    ...view,
    isUnreadable: () => collection.isUnreadable,
    save: (id, snapshot, note) =>
      collection.write({
        id,
        initial: { id, snapshot, note: '', savedAt: timeAfter(view.get()?.[0]?.savedAt) },
        patch: note === undefined ? undefined : { note },
      }),
    remove: (id) => collection.write({ id, initial: null }),
  };
}
