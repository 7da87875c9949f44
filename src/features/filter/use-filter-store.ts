import { NO_FILTER, type Filter } from '@/domain/filter';
import { defineStore } from '@/features/app-state/define-store';
import { formLink } from '@/features/links/form-link';
import type { LinkPart } from '@/features/links/link-part';
import { BLANK_FILTER_FORM, readFilterForm, toFilterForm } from './filter-form';

interface FilterState {
  filter: Filter;
  changeFilter: (change: Partial<Filter>) => void;
}

/** The one filter that the map and every list follow. */
export const useFilterStore = defineStore<FilterState>(() => (set) => ({
  filter: NO_FILTER,
  changeFilter: (change) => set(({ filter }) => ({ filter: { ...filter, ...change } })),
}));

export const useFilter = (): Filter => useFilterStore((state) => state.filter);

export function useFilterLink(): LinkPart {
  const { filter, changeFilter } = useFilterStore((state) => state);
  return formLink({
    form: toFilterForm(filter),
    defaults: BLANK_FILTER_FORM,
    read: readFilterForm,
    onRead: changeFilter,
  });
}
