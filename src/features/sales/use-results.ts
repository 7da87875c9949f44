import { sum } from 'd3-array';
import { useMemo } from 'react';
import { useFilter } from '@/features/filter/use-filter-store';
import { resultOf, type DistrictResult, type MunicipalityResult } from './results';
import { useSales, type SalesLoad } from './use-sales';

export interface Results {
  load: SalesLoad;
  municipalities: MunicipalityResult[];
  districts: DistrictResult[];
  /** Of matching transactions. */
  count: number;
}

/** The sales of some municipalities under the current filter, by district. */
export function useResults(codes: readonly string[]): Results {
  const filter = useFilter();
  const load = useSales(codes, filter);
  const filtered = useMemo(() => {
    const municipalities = load.loaded.map((loaded) => resultOf(loaded, filter));
    const districts = municipalities.flatMap((result) => result.districts);
    return { municipalities, districts, count: sum(municipalities, ({ rows }) => rows.length) };
  }, [load.loaded, filter]);
  return { load, ...filtered };
}
