import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { applyFilter, type Selection } from '@/domain/apply-filter';
import { useServices } from '@/features/app-state/services';
import { useFilter } from '@/features/filter/use-filter-store';
import type { MunicipalitySales } from '@/features/sales/municipality-sales';
import { useMunicipalities } from '@/features/sales/use-municipalities';
import { useSales, type SalesLoad } from '@/features/sales/use-sales';
import type { District, Municipality } from '@/geography/types';

/** The rows of a district, or of a whole municipality, that match the filter. */
export interface Area extends MunicipalitySales, Selection {
  district: District | null;
  /** Before the filter. */
  totalCount: number;
}

interface AreaLoad {
  load: SalesLoad;
  /** `null` if there is none with that code. */
  municipality: Municipality | null | undefined;
  area: Area | undefined;
}

/** The district that a name means, in any of its spellings, among those of the loaded sales. */
function useDistrict(
  loaded: MunicipalitySales | undefined,
  name: string | undefined,
): District | null | undefined {
  const { geography } = useServices();
  const known = loaded?.districtsByName.find((district) => district.name === name);
  const [code, names] = [loaded?.municipality.code, loaded?.sales.table.columns.DistrictName.values];
  const matched = useQuery({
    queryKey: ['district', code, names, name],
    queryFn: async () => (await geography.matchDistricts(code!, [name!, ...names!]))[0]!,
    enabled: !!loaded && name !== undefined && !known,
  });
  return name === undefined ? null : (known ?? matched.data);
}

export function useArea(code: string, districtName: string | undefined): AreaLoad {
  const filter = useFilter();
  const listed = useMunicipalities([code])?.[0];
  const load = useSales(listed === null ? [] : [code], filter);
  const [loaded] = load.loaded;
  const district = useDistrict(loaded, districtName);

  const area = useMemo(() => {
    if (!loaded || district === undefined) return undefined;
    const { sales, districtsByName } = loaded;
    const names = sales.codes('DistrictName');
    const rows = sales
      .allRows()
      .filter((row) => !district || districtsByName[names[row]!]!.key === district.key);
    return { ...loaded, ...applyFilter(sales, filter, rows), district, totalCount: rows.length };
  }, [loaded, district, filter]);

  return { load, municipality: loaded?.municipality ?? listed, area };
}
