import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '@/features/app-state/services';
import type { PlaceQuery } from '@/geography/places/place';

/** The places for the text. Those for the text before it stay until they are in, so the list does not flicker. */
export function useSuggestions(text: string, query: PlaceQuery) {
  const { places } = useServices();
  return useQuery({
    queryKey: ['places', text, query],
    queryFn: async () => ({ text, places: await places.search(text, query) }),
    placeholderData: keepPreviousData,
  });
}
