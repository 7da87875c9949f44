import { group } from 'd3-array';
import { cachedLoader } from '@/geography/cached-loader';
import { prefectureCodeOf } from '@/geography/file-formats';
import type { Bounds } from '@/geography/types';
import { boundsMeet } from '@/geography/viewport';
import { isFormerWard } from '@/geography/ward-changes';
import type { SourceMunicipality } from './municipalities';
import { boundsOfPolygons } from './plots';
import { readAreas, surveyMunicipality, type Survey } from './survey';

/** About 500 m: wider than any gap that the cleaning closes. */
const MARGIN_DEGREES = 0.005;
/** A prefecture's neighbours mostly come just before and after it. */
const CACHED_SURVEYS = 200;

/** Municipalities that are drawn together, and the ground that borders on them. */
export interface Sheet {
  municipalities: SourceMunicipality[];
  surveys: Survey[];
  margin: Survey[];
}

const widened = ([west, south, east, north]: Bounds): Bounds => [
  west - MARGIN_DEGREES,
  south - MARGIN_DEGREES,
  east + MARGIN_DEGREES,
  north + MARGIN_DEGREES,
];

/** A prefecture at a time, which bounds the memory needed. */
export async function* surveySheets(
  sourceDir: string,
  all: readonly SourceMunicipality[],
): AsyncGenerator<Sheet> {
  const byCode = new Map(all.map((each) => [each.code, each]));
  const survey = cachedLoader(CACHED_SURVEYS, (code) => surveyMunicipality(sourceDir, byCode.get(code)!));
  const surveyAll = (some: SourceMunicipality[]) => Promise.all(some.map(({ code }) => survey(code)));
  const bounds = new Map<SourceMunicipality, Bounds>();
  for (const each of all) {
    bounds.set(each, boundsOfPolygons((await readAreas(sourceDir, each)).map(({ polygon }) => polygon)));
  }

  // Former wards lie on the same ground as today's, so they are drawn alone.
  const former = all.filter(({ code }) => isFormerWard(code));
  const current = all.filter(({ code }) => !isFormerWard(code));
  for (const municipalities of group(current, ({ code }) => prefectureCodeOf(code)).values()) {
    const reach = municipalities.map((each) => widened(bounds.get(each)!));
    const isNear = (other: Bounds) => reach.some((each) => boundsMeet(each, other));
    const neighbours = current.filter((each) => !municipalities.includes(each) && isNear(bounds.get(each)!));
    const margin = (await surveyAll(neighbours)).map((each) => ({
      ...each,
      pieces: each.pieces.filter(({ polygons }) => isNear(boundsOfPolygons(polygons))),
    }));
    yield { municipalities, surveys: await surveyAll(municipalities), margin };
  }
  if (former.length > 0) yield { municipalities: former, surveys: await surveyAll(former), margin: [] };
}
