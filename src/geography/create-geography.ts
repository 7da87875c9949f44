import type { MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import { cachedLoader } from './cached-loader';
import { distanceKm } from './distance';
import { INDEX_PATH, municipalityPath, readVersioned, type MunicipalityFile } from './file-formats';
import { createDistrictMatcher } from './match-districts';
import { readMunicipalities } from './municipality-index';
import { outlineMeets, pointBounds, surelyMeets } from './outline-in-view';
import type { Bounds, Geography, GeographyReader, Municipality } from './types';
import { boundsMeet } from './viewport';
import { isFormerWard } from './ward-changes';

/** A few searches' worth, with the neighbours that their views touch. */
const CACHED_MUNICIPALITIES = 96;

function nearestFirst(municipalities: Municipality[], [west, south, east, north]: Bounds): Municipality[] {
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return municipalities.sort((a, b) => distanceKm(middle, a.centre) - distanceKm(middle, b.centre));
}

export function createGeography(read: GeographyReader): Geography {
  const loadIndex = cachedLoader(1, async () => {
    const all = await readMunicipalities(read);
    return {
      current: all.filter(({ code }) => !isFormerWard(code)),
      byCode: new Map(all.map((each) => [each.code, each])),
    };
  });
  const loadFile = cachedLoader(CACHED_MUNICIPALITIES, async (code) => {
    const found = await municipality(code);
    if (!found) throw new Error(`No municipality has the code ${code}.`);
    const file = await readVersioned<MunicipalityFile>(read, municipalityPath(code));
    return { topology: file.topology, match: createDistrictMatcher(found, file) };
  });
  const municipalityOutline = cachedLoader<MultiPolygon>(CACHED_MUNICIPALITIES, async (code) => {
    const { topology } = await loadFile(code);
    return feature(topology, topology.objects.outline).geometry;
  });

  async function municipality(code: string): Promise<Municipality | null> {
    return (await loadIndex(INDEX_PATH)).byCode.get(code) ?? null;
  }

  /** Those that the index shows to meet the view, and those for which only the outline can tell. */
  async function candidatesIn(view: Bounds) {
    const sure: Municipality[] = [];
    const unsure: Municipality[] = [];
    for (const each of (await loadIndex(INDEX_PATH)).current) {
      if (boundsMeet(each.bounds, view)) (surelyMeets(each, view) ? sure : unsure).push(each);
    }
    return { sure, unsure };
  }

  /** One whose outline cannot be read counts by its bounds, so that a neighbour never stops an offline search. */
  async function thoseMeeting(view: Bounds, candidates: Municipality[], ifUnread = true) {
    const meets = await Promise.all(
      candidates.map(({ code }) =>
        municipalityOutline(code).then(
          (outline) => outlineMeets(outline, view),
          () => ifUnread,
        ),
      ),
    );
    return candidates.filter((_, at) => meets[at]);
  }

  async function municipalitiesIn(view: Bounds): Promise<Municipality[]> {
    const { sure, unsure } = await candidatesIn(view);
    return nearestFirst([...sure, ...(await thoseMeeting(view, unsure))], view);
  }

  async function hasMoreMunicipalitiesThan(limit: number, view: Bounds): Promise<boolean> {
    const { sure, unsure } = await candidatesIn(view);
    const waiting = nearestFirst(unsure, view);
    let count = sure.length;
    while (count <= limit && count + waiting.length > limit) {
      count += (await thoseMeeting(view, waiting.splice(0, limit + 1 - count))).length;
    }
    return count > limit;
  }

  return {
    municipality,
    municipalityOutline,
    municipalitiesIn,
    hasMoreMunicipalitiesThan,
    async municipalityAt(point) {
      const { sure, unsure } = await candidatesIn(pointBounds(point));
      return sure[0] ?? (await thoseMeeting(pointBounds(point), unsure, false))[0] ?? null;
    },
    async matchDistricts(code, names) {
      return (await loadFile(code)).match(names);
    },
  };
}
