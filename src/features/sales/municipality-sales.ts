import type { MultiPolygon } from 'geojson';
import type { FetchCache, QuarterState } from '@/data/fetch-cache-types';
import type { RowScope } from '@/domain/mlit-row';
import type { Period } from '@/domain/quarter';
import { Sales } from '@/domain/sales';
import type { District, Geography, Municipality } from '@/geography/types';

/** A municipality's sales over a period, each placed in its district. */
export interface MunicipalitySales {
  municipality: Municipality;
  outline: MultiPolygon;
  sales: Sales;
  /** The district of a row is `districtsByName[sales.codes('DistrictName')[row]]`. */
  districtsByName: District[];
  quarters: QuarterState[];
}

export async function loadMunicipalitySales(
  { geography, fetchCache }: { geography: Geography; fetchCache: Pick<FetchCache, 'load'> },
  scope: RowScope,
  period: Period,
  signal?: AbortSignal,
): Promise<MunicipalitySales> {
  const code = scope.municipalityCode;
  const municipality = await geography.municipality(code);
  if (!municipality) throw new RangeError(`There is no municipality ${code}.`);
  const [{ table, quarters }, outline] = await Promise.all([
    fetchCache.load(scope, period, { signal }),
    geography.municipalityOutline(code),
  ]);
  const districtsByName = await geography.matchDistricts(code, table.columns.DistrictName.values);
  return { municipality, outline, sales: new Sales(scope, table), districtsByName, quarters };
}
