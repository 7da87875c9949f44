import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { applyFilter, type Selection } from '@/domain/apply-filter';
import type { Filter } from '@/domain/filter';
import { groupRows } from '@/domain/group-rows';
import type { Period } from '@/domain/quarter';
import { likeForLike, type Change } from '@/domain/trends/like-for-like';
import { useServices } from '@/features/app-state/services';
import { useFilter } from '@/features/filter/use-filter-store';
import { findDistrict } from '@/features/sales/find-district';
import type { MunicipalitySales } from '@/features/sales/municipality-sales';
import { useMunicipalities } from '@/features/sales/use-municipalities';
import { useSales, type SalesLoad } from '@/features/sales/use-sales';
import type { District, Municipality } from '@/geography/types';

/** A district, by any of its spellings, or with no name the whole municipality. */
export interface AreaAddress {
  code: string;
  name?: string;
}

/** The rows of a district, or of a whole municipality, that match the filter. */
export interface Area extends MunicipalitySales, Selection {
  district: District | null;
  /** Before the filter. */
  totalCount: number;
}

/** Its lists go address for address, with `undefined` for what has not arrived. */
interface AreasLoad {
  load: SalesLoad;
  /** `null` where there is none with that code. */
  municipalities: (Municipality | null | undefined)[];
  areas: (Area | undefined)[];
}

function areaOf(loaded: MunicipalitySales, district: District | null, filter: Filter): Area {
  const { sales, districtsByName } = loaded;
  const names = sales.codes('DistrictName');
  const rows = sales
    .allRows()
    .filter((row) => !district || districtsByName[names[row]!]!.key === district.key);
  return { ...loaded, ...applyFilter(sales, filter, rows), district, totalCount: rows.length };
}

export function areaChange({ sales, rows, districtsByName }: Area, period: Period): Change {
  const districts = groupRows(sales, rows, 'DistrictName', districtsByName);
  return likeForLike(
    Array.from(districts.values(), (its) => ({ sales, rows: its })),
    period,
  );
}

/** `district` is `undefined` unless the name is spelt as the loaded sales spell it. */
function lookUp(all: MunicipalitySales[], { code, name }: AreaAddress) {
  const loaded = all.find(({ sales }) => sales.scope.municipalityCode === code);
  const district = name === undefined ? null : loaded?.districtsByName.find((each) => each.name === name);
  return { loaded, district };
}

const dataOf = (queries: UseQueryResult<District>[]) => queries.map(({ data }) => data);

export function useAreas(addresses: readonly AreaAddress[]): AreasLoad {
  const [{ geography }, filter] = [useServices(), useFilter()];
  const codes = addresses.map(({ code }) => code);
  const listed = useMunicipalities(codes);
  const load = useSales(Array.from(new Set(codes.filter((_, index) => listed?.[index] !== null))), filter);

  const matched = useQueries({
    queries: addresses.map(({ code, name }) => {
      const { loaded, district } = lookUp(load.loaded, { code, name });
      const names = loaded?.sales.table.columns.DistrictName.values;
      return {
        queryKey: ['district', code, names, name],
        queryFn: () => findDistrict(geography, loaded!, name!),
        enabled: !!loaded && district === undefined,
      };
    }),
    combine: dataOf,
  });

  const areas = useMemo(
    () =>
      addresses.map((address, index) => {
        const { loaded, district = matched[index] } = lookUp(load.loaded, address);
        return loaded && district !== undefined ? areaOf(loaded, district, filter) : undefined;
      }),
    [addresses, load.loaded, matched, filter],
  );
  return { load, municipalities: areas.map((area, index) => area?.municipality ?? listed?.[index]), areas };
}
