import { useMemo } from 'react';
import { defineStore } from '@/features/app-state/define-store';
import { toFilterForm, type FilterForm } from './filter-form';
import { useFilter } from './use-filter-store';

interface Draft {
  form: FilterForm;
  /** The applied filter that it was typed over. */
  base: FilterForm;
}

const useDraftStore = defineStore<{ draft: Draft | null; keep: (draft: Draft | null) => void }>(
  () => (set) => ({
    draft: null,
    keep: (draft) => set({ draft }),
  }),
);

/** The filter as it is being typed. It outlives the sheet, and yields only in fields that are changed elsewhere. */
export function useFilterDraft() {
  const applied = useFilter();
  const { draft, keep } = useDraftStore((state) => state);
  const form = useMemo(() => {
    const changed = Object.entries(toFilterForm(applied)).filter(
      ([name, value]) => !draft || String(value) !== String(draft.base[name as keyof FilterForm]),
    );
    return { ...draft?.form, ...Object.fromEntries(changed) } as FilterForm;
  }, [draft, applied]);

  return {
    form,
    onChange: (change: Partial<FilterForm>) =>
      keep({ form: { ...form, ...change }, base: toFilterForm(applied) }),
    discard: () => keep(null),
  };
}
