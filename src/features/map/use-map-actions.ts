import { useAnalytics } from '@/features/app-state/use-analytics';
import { useRefreshSales } from '@/features/sales/use-sales';
import type { Camera } from '@/geography/types';
import type { Viewport } from '@/geography/viewport';
import { useCameraStore } from './use-camera-store';
import { useSearchStore } from './use-search-store';

export function useMapActions() {
  const moveTo = useCameraStore((state) => state.moveTo);
  const searchView = useSearchStore((state) => state.searchView);
  const refreshSales = useRefreshSales();
  const track = useAnalytics();

  async function search(viewport: Viewport): Promise<void> {
    const refusal = await searchView(viewport);
    if (refusal) return;
    refreshSales();
    track('search');
  }

  return { search, moveAndSearch: (camera: Camera) => search(moveTo(camera)) };
}
