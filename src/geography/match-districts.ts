import { merge } from 'topojson-client';
import type { MultiPolygon } from 'topojson-specification';
import type { MunicipalityFile } from './file-formats';
import type { District, Municipality } from './types';

export function matchDistricts(
  { code, centre }: Municipality,
  { topology, towns }: MunicipalityFile,
  names: readonly string[],
): District[] {
  const townsByName = new Map(towns.map((town) => [town[0], town]));
  const shapes = topology.objects.pieces.geometries as MultiPolygon[];
  const districts = new Map<string, District>();
  for (const name of new Set(names.map((raw) => raw.trim()))) {
    const [, romaji = null, pin = null, pieces = []] = townsByName.get(name) ?? [];
    const outline =
      pieces.length > 0
        ? merge(
            topology,
            pieces.map((piece) => shapes[piece]!),
          )
        : null;
    districts.set(name, {
      key: `${code}/${name}`,
      municipalityCode: code,
      name,
      romaji,
      centre: pin ? { lat: pin[1], lng: pin[0] } : centre,
      outline,
      placement: outline ? 'outline' : pin ? 'point' : 'municipality',
    });
  }
  return names.map((name) => districts.get(name.trim())!);
}
