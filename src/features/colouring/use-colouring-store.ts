import type { Named } from '@/data/user-data-types';
import { BUILT_IN_COLOURING, type Colouring } from '@/domain/colouring';
import { UNIT_METRIC, type Metric } from '@/domain/statistics';
import { defineStore } from '@/features/app-state/define-store';
import { useServices } from '@/features/app-state/services';
import { useLive, useSetting } from '@/features/app-state/use-user-data';
import { formLink } from '@/features/links/form-link';
import type { LinkPart } from '@/features/links/link-part';
import { BUILT_IN_COLOURING_FORM, readColouringForm, toColouringForm } from './colouring-form';

const BUILT_IN = { sqm: BUILT_IN_COLOURING, tsubo: { ...BUILT_IN_COLOURING, metric: UNIT_METRIC.tsubo } };

interface ColouringState {
  /** `null` follows the default scheme. */
  chosen: Colouring | null;
  choose: (chosen: Colouring | null) => void;
}

export const useColouringStore = defineStore<ColouringState>(() => (set) => ({
  chosen: null,
  choose: (chosen) => set({ chosen }),
}));

/** `undefined` when none is set, or when it has been deleted. */
export function useDefaultScheme(): Named<Colouring> | undefined {
  const defaultId = useSetting('defaultSchemeId');
  return useLive(useServices().userData.schemes)?.find(({ id }) => id === defaultId);
}

export function useColouring(): Colouring {
  const defaultScheme = useDefaultScheme();
  const builtIn = BUILT_IN[useSetting('areaUnit')];
  return useColouringStore((state) => state.chosen) ?? defaultScheme?.value ?? builtIn;
}

/** The colouring's metric if it is a unit price, and otherwise the price per the chosen area unit. */
export function useUnitMetric(): Metric {
  const [{ metric }, areaUnit] = [useColouring(), useSetting('areaUnit')];
  return metric === 'priceYen' ? UNIT_METRIC[areaUnit] : metric;
}

export function useColouringLink(): LinkPart {
  const { params, apply } = formLink({
    form: toColouringForm(useColouring()),
    defaults: BUILT_IN_COLOURING_FORM,
    read: readColouringForm,
    onRead: useColouringStore((state) => state.choose),
  });
  // A link that says nothing of the colouring leaves the person's own scheme in place.
  return {
    params,
    apply: (linked) => (Object.keys(params).some((name) => linked[name]) ? apply(linked) : []),
  };
}
