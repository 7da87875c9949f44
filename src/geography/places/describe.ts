import { cameraFitting, type Size } from '../viewport';
import { kindOf, STEPS_PER_DEGREE } from './index-formats';
import type { Place } from './place';
import type { PlaceIndex } from './place-index';
import type { Candidate } from './shortlist';

/** A municipality that needs a wider view than this is scattered islands, with only sea between them. */
const MIN_MUNICIPALITY_ZOOM = 8;
const ISLAND_ZOOM = 11;

/** The place that a candidate stands for, with a camera for a map of that size. */
export async function describe(
  index: PlaceIndex,
  { region, position }: Candidate,
  size: Size,
): Promise<Place> {
  const { code, name, romaji, prefecture, prefectureRomaji, centre, bounds } =
    index.municipalities[index.extentOf(region)[0]]!;
  const inPrefecture = { prefecture, prefectureRomaji, district: null };

  const wide = index.wideRegion(region);
  if (wide) {
    const [kind, name, romaji, bounds] = wide;
    const { zoom, ...point } = cameraFitting(bounds, size);
    const noMunicipality = { municipality: null, municipalityRomaji: null, municipalityCode: null };
    return {
      ...inPrefecture,
      ...noMunicipality,
      key: name,
      kind,
      name,
      romaji,
      point,
      camera: { ...point, zoom },
    };
  }

  const where = { ...inPrefecture, municipality: name, municipalityRomaji: romaji, municipalityCode: code };
  if (position === null) {
    const fitted = cameraFitting(bounds, size);
    const camera = fitted.zoom < MIN_MUNICIPALITY_ZOOM ? { ...centre, zoom: ISLAND_ZOOM } : fitted;
    return { ...where, key: code, kind: 'municipality', name, romaji, point: centre, camera };
  }

  const spot = (await index.spotsOf(region))[position]!;
  const [spotName, spotRomaji, east, north, zoom, district = spotName] = spot;
  const kind = kindOf(spot);
  const point = { lat: centre.lat + north / STEPS_PER_DEGREE, lng: centre.lng + east / STEPS_PER_DEGREE };
  return {
    ...where,
    key: `${code}/${position}`,
    kind,
    name: kind === 'station' ? `${spotName}駅` : spotName,
    romaji: spotRomaji,
    district,
    point,
    camera: { ...point, zoom },
  };
}
