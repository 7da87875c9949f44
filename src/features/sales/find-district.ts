import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { District, Geography } from '@/geography/types';
import type { MunicipalitySales } from './municipality-sales';

/**
 * The district that the sales file a place under. MLIT puts some towns under a wider name
 * (加古川町中津 under 加古川町), so failing its name, it is the one whose outline holds the place.
 */
export async function findDistrict(
  geography: Geography,
  history: MunicipalitySales,
  name: string,
): Promise<District> {
  const { municipality, sales, districtsByName } = history;
  const names = sales.table.columns.DistrictName.values;
  const named = districtsByName[names.indexOf(name)];
  if (named) return named;

  const matched = await geography.matchDistricts(municipality.code, [...names, name]);
  const asked = matched[names.length]!;
  const holdsIt = ({ outline }: District) =>
    asked.placement !== 'municipality' &&
    outline &&
    booleanPointInPolygon([asked.centre.lng, asked.centre.lat], outline);
  return districtsByName[matched.indexOf(asked)] ?? districtsByName.find(holdsIt) ?? asked;
}
