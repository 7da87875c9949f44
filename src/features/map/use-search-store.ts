import { defineStore } from '@/features/app-state/define-store';
import type { District } from '@/geography/types';
import { boundsOf, type Viewport } from '@/geography/viewport';
import { isTooWide } from './searchable-view';

/** Why a view was not searched. */
export type Refusal = 'tooWide' | 'noLand' | 'noGeography';

interface SearchState {
  /** The searched municipalities, nearest the centre first. Their sales load while they are listed here. */
  codes: readonly string[];
  refusal: Refusal | null;
  /** While the municipalities of a view are being worked out. */
  isStarting: boolean;
  /** The district whose list is open. */
  selected: District | null;
  /** `isPrivate` hides which municipalities lie nearest, as that would give the view's centre away. */
  searchView: (viewport: Viewport, isPrivate: boolean) => Promise<Refusal | null>;
  searchCodes: (codes: readonly string[]) => void;
  dismissRefusal: () => void;
  select: (district: District | null) => void;
}

export const useSearchStore = defineStore<SearchState>(({ geography }) => (set, get) => {
  let latestSearch = 0;
  // Reads the list of municipalities now, so that the first search does not wait for that.
  geography.municipality('').catch(() => {});

  async function codesIn(viewport: Viewport, isPrivate: boolean): Promise<string[] | Refusal> {
    if (await isTooWide(geography, viewport)) return 'tooWide';
    const municipalities = await geography.municipalitiesIn(boundsOf(viewport));
    const [nearest, ...others] = municipalities.map(({ code }) => code);
    return nearest ? [nearest, ...(isPrivate ? others.sort() : others)] : 'noLand';
  }

  return {
    codes: [],
    refusal: null,
    isStarting: false,
    selected: null,
    async searchView(viewport, isPrivate) {
      const search = ++latestSearch;
      set({ isStarting: true, refusal: null });
      const found = await codesIn(viewport, isPrivate).catch((): Refusal => 'noGeography');
      const [codes, refusal] = typeof found === 'string' ? [get().codes, found] : [found, null];
      if (search === latestSearch) set({ codes, refusal, isStarting: false });
      return refusal;
    },
    searchCodes(codes) {
      latestSearch++;
      set({ codes, refusal: null, isStarting: false });
    },
    dismissRefusal: () => set({ refusal: null }),
    select: (selected) => set({ selected }),
  };
});

export const useSearchedCodes = (): readonly string[] => useSearchStore((state) => state.codes);
