import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/features/app-state/services';
import type { Municipality } from '@/geography/types';

/** Code for code: `null` where there is no such municipality. `undefined` until the list has been read. */
export function useMunicipalities(codes: readonly string[]): (Municipality | null)[] | undefined {
  const { geography } = useServices();
  return useQuery({
    queryKey: ['municipalities', codes],
    queryFn: () => Promise.all(codes.map((code) => geography.municipality(code))),
  }).data;
}
