import { useServices } from '@/features/app-state/services';
import type { LinkPart } from '@/features/links/link-part';
import { useLinkProblems } from '@/features/links/use-link';
import type { Municipality } from '@/geography/types';
import { boundsMeet, boundsOf, cameraFitting } from '@/geography/viewport';
import { MAX_MUNICIPALITIES } from './searchable-view';
import { useCameraStore } from './use-camera-store';
import { useSearchStore } from './use-search-store';

/** The searched municipalities, in a link. One that gives no view takes the map to the first of them. */
export function useSearchLink(): LinkPart {
  const { geography } = useServices();
  const { codes, searchCodes } = useSearchStore((state) => state);
  const { viewport, isChosen, moveTo } = useCameraStore((state) => state);
  const alsoIgnore = useLinkProblems((state) => state.alsoIgnore);

  function bringIntoView({ bounds }: Municipality) {
    if (isChosen && boundsMeet(bounds, boundsOf(viewport))) return;
    moveTo(cameraFitting(bounds, viewport.size), { animated: false });
  }

  async function check(linked: string[], hasView: boolean) {
    const found = await Promise.all(linked.map((code) => geography.municipality(code)));
    const known = found.filter((municipality) => municipality !== null);
    if (known[0] && !hasView) bringIntoView(known[0]);
    if (known.length === linked.length) return;
    searchCodes(known.map(({ code }) => code));
    alsoIgnore(linked.filter((_, index) => !found[index]));
  }

  return {
    params: { municipalities: codes.join(',') || undefined },
    apply({ municipalities, lat }) {
      if (!municipalities) return [];
      const linked = Array.from(new Set(municipalities.split(',')));
      if (linked.length > MAX_MUNICIPALITIES || !linked.every((code) => /^\d{5}$/.test(code))) {
        return ['municipalities'];
      }
      searchCodes(linked);
      // If the list of municipalities cannot be read, the search itself will say so.
      check(linked, lat !== undefined).catch(() => {});
      return [];
    },
  };
}
