import { useState, useSyncExternalStore } from 'react';
import type { NotedList } from '@/data/user-data-types';
import { characterCount } from '@/domain/typed-text';
import { useAnalytics } from '@/features/app-state/use-analytics';
import { useWrites } from '@/features/app-state/use-user-data';

export const MAX_NOTE_CHARACTERS = 500;

export type Saving = ReturnType<typeof useSaving>;

/** The star and the note of one thing that can be saved. Typing a note saves it, keystroke by keystroke. */
export function useSaving<T>(list: NotedList<T>, id: string, snapshot: T) {
  const storedNote = useSyncExternalStore(
    list.subscribe,
    () => list.get()?.find((entry) => entry.id === id)?.note,
  );
  const isSaved = storedNote !== undefined;
  const writes = useWrites();
  const track = useAnalytics();
  /** Text that storage does not hold yet, or could not take. */
  const [unstored, setUnstored] = useState<string | null>(null);
  const [isAsking, setAsking] = useState(false);
  const note = unstored ?? storedNote ?? '';

  async function setNote(text: string) {
    setUnstored(text);
    if (!isSaved) track('save');
    const fitting = Array.from(text).slice(0, MAX_NOTE_CHARACTERS).join('');
    const isStored = await writes.watch(list.save(id, snapshot, fitting));
    if (isStored) setUnstored((latest) => (latest === fitting ? null : latest));
  }

  function save() {
    if (unstored !== null) return setNote(unstored);
    track('save');
    return writes.watch(list.save(id, snapshot));
  }

  async function remove() {
    setAsking(false);
    if (await writes.watch(list.remove(id))) setUnstored(null);
  }

  return {
    isSaved,
    /** Until then a stored note may exist that typing would overwrite. */
    isRead: useSyncExternalStore(list.subscribe, () => list.get() !== undefined),
    note,
    charactersOver: characterCount(note) - MAX_NOTE_CHARACTERS,
    error: writes.error,
    isAsking,
    setNote,
    save,
    /** Asks first if a note would go with it. */
    unsave: () => (note ? setAsking(true) : remove()),
    confirmUnsave: remove,
    cancelUnsave: () => setAsking(false),
  };
}
