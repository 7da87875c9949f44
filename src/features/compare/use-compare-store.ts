import { defineStore } from '@/features/app-state/define-store';
import type { AreaAddress } from '@/features/area/use-area';
import type { LinkPart } from '@/features/links/link-part';
import { useMessages } from '@/i18n/language';
import { compareMessages } from '@/i18n/messages/compare';
import { showToast } from '@/ui/toast';

export const MAX_COMPARED = 4;

/** A district's key, `13108/豊洲`, or for a whole municipality its code alone. */
const KEY = /^(\d{5})(?:\/(.{0,60}))?$/;

export function addressOf(key: string): AreaAddress {
  const [, code, name] = KEY.exec(key)!;
  return { code: code!, name };
}

interface CompareState {
  /** Kept from one search to the next. */
  keys: readonly string[];
  setKeys: (keys: readonly string[]) => void;
}

const useCompareStore = defineStore<CompareState>(() => (set) => ({
  keys: [],
  setKeys: (keys) => set({ keys }),
}));

export function useCompared() {
  const t = useMessages(compareMessages);
  const { keys, setKeys } = useCompareStore((state) => state);
  return {
    keys,
    add(key: string) {
      if (keys.includes(key)) return;
      if (keys.length < MAX_COMPARED) setKeys([...keys, key]);
      else showToast(t.full(MAX_COMPARED));
    },
    remove: (key: string) => setKeys(keys.filter((each) => each !== key)),
  };
}

export function useCompareLink(): LinkPart {
  const { keys, setKeys } = useCompareStore((state) => state);
  return {
    params: { districts: keys.join(',') || undefined },
    apply({ districts }) {
      const linked = Array.from(new Set(districts?.split(',')));
      const usable = linked.filter((key) => KEY.test(key)).slice(0, MAX_COMPARED);
      setKeys(usable);
      return usable.length < linked.length ? ['districts'] : [];
    },
  };
}
