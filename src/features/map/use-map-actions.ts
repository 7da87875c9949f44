import { useAnalytics } from '@/features/app-state/use-analytics';
import { useRefreshSales } from '@/features/sales/use-sales';
import type { Camera } from '@/geography/types';
import type { Viewport } from '@/geography/viewport';
import { useCameraStore } from './use-camera-store';
import { revealsPosition, useLocationStore } from './use-location-store';
import { useSearchStore } from './use-search-store';

export function useMapActions() {
  const moveTo = useCameraStore((state) => state.moveTo);
  const searchView = useSearchStore((state) => state.searchView);
  const position = useLocationStore((state) => state.position);
  const refreshSales = useRefreshSales();
  const track = useAnalytics();

  async function search(viewport: Viewport): Promise<void> {
    const refusal = await searchView(viewport, revealsPosition(viewport.camera, position));
    if (refusal) return;
    refreshSales();
    track('search');
  }

  return { search, moveAndSearch: (camera: Camera) => search(moveTo(camera)) };
}
