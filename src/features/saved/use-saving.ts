import { useState, useSyncExternalStore } from 'react';
import type { NotedList } from '@/data/user-data-types';
import { characterCount } from '@/domain/typed-text';
import { defineStore } from '@/features/app-state/define-store';
import { useAnalytics } from '@/features/app-state/use-analytics';
import { useWrites } from '@/features/app-state/use-user-data';

export const MAX_NOTE_CHARACTERS = 500;

type Notes = Partial<Record<string, string>>;

interface UnstoredNotes {
  /** By id: text that storage does not hold yet, or could not take. It outlives its screen. */
  unstored: Notes;
  setUnstored: (change: (all: Notes) => Notes) => void;
}

const useUnstoredNotes = defineStore<UnstoredNotes>(() => (set) => ({
  unstored: {},
  setUnstored: (change) => set(({ unstored }) => ({ unstored: change(unstored) })),
}));

export type Saving = ReturnType<typeof useSaving>;

/** The star and the note of one thing that can be saved. Typing a note saves it, keystroke by keystroke. */
export function useSaving<T>(list: NotedList<T>, id: string, snapshot: T) {
  const storedNoteOf = (owner: string) => list.get()?.find((entry) => entry.id === owner)?.note;
  const storedNote = useSyncExternalStore(list.subscribe, () => storedNoteOf(id));
  const isSaved = storedNote !== undefined;
  const writes = useWrites();
  const track = useAnalytics();
  const { unstored, setUnstored } = useUnstoredNotes((state) => state);
  const [askedAbout, setAskedAbout] = useState<string | null>(null);
  const note = unstored[id] ?? storedNote ?? '';

  async function setNote(text: string) {
    setUnstored((all) => ({ ...all, [id]: text }));
    if (!isSaved) track('save');
    const fitting = Array.from(text).slice(0, MAX_NOTE_CHARACTERS).join('');
    // Cutting a long paste to the limit must not push saved text off the end.
    if (fitting !== text && !fitting.includes(storedNote ?? '')) return false;
    const isStored = await writes.watch(list.save(id, snapshot, fitting));
    if (isStored) setUnstored((all) => (all[id] === fitting ? { ...all, [id]: undefined } : all));
    return isStored;
  }

  function save() {
    if (unstored[id] !== undefined) return setNote(unstored[id]);
    track('save');
    return writes.watch(list.save(id, snapshot));
  }

  async function remove(owner: string) {
    setAskedAbout(null);
    if (await writes.watch(list.remove(owner))) setUnstored((all) => ({ ...all, [owner]: undefined }));
  }

  /** Takes over another entry's note. That entry goes only once the note is safely stored here. */
  async function replace(owner: string) {
    if (await setNote(unstored[owner] ?? storedNoteOf(owner) ?? '')) await remove(owner);
  }

  return {
    isSaved,
    /** Until then a stored note may exist that typing would overwrite. */
    isRead: useSyncExternalStore(list.subscribe, () => list.get() !== undefined),
    note,
    charactersOver: characterCount(note) - MAX_NOTE_CHARACTERS,
    error: writes.error,
    isAsking: askedAbout === id,
    setNote,
    save,
    replace,
    /** Asks first if a note would go with it. */
    unsave: () => (note ? setAskedAbout(id) : remove(id)),
    confirmUnsave: () => remove(id),
    cancelUnsave: () => setAskedAbout(null),
  };
}
