import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { range, sum } from 'd3-array';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { municipalityPath } from '@/geography/file-formats';
import { boundsOf, isWithin, JAPAN_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '@/geography/viewport';
import { hasRealData } from '../../../../test/real-data';
import { buildRealGeography } from '../../../../test/real-geography';
import { placePins } from '../pins';
import { planGround, planSelected, vertexCount } from './plan-drawing';

const [PHONE, TABLET] = [
  { width: 390, height: 844 },
  { width: 1024, height: 1366 },
];
const viewOf = (lng, zoom) => ({ camera: { lat: 35, lng, zoom }, size: PHONE });

/** `radiusAt` gives degrees, by vertex. */
function ring(lng, vertices, radiusAt) {
  const points = range(vertices).map((index) => {
    const angle = (2 * Math.PI * index) / vertices;
    return [lng + radiusAt(index) * Math.cos(angle), 35 + radiusAt(index) * Math.sin(angle)];
  });
  return [...points, points[0]];
}
const shape = (...polygons) => ({ key: 'shape', outline: { type: 'MultiPolygon', coordinates: polygons } });
const plan = (district, viewport) => planGround({ districts: [district], borders: [] }, viewport).districts;

const covers = ({ path }, { lng, lat }) =>
  booleanPointInPolygon([lng, lat], {
    type: 'Polygon',
    coordinates: [path.coordinates, ...path.holes].map((points) =>
      points.map((point) => [point.longitude, point.latitude]),
    ),
  });

describe('A drawing', () => {
  const islands = shape(
    [ring(139, 2000, () => 0.01), ring(139, 500, () => 0.004)],
    [ring(140, 2000, () => 0.01)],
  );

  test('holds only the pieces near the view, with their holes', () => {
    const drawn = plan(islands, viewOf(139, 13));
    expect(drawn.map(({ key }) => key)).toEqual(['shape/0']);
    expect([139, 139.007].map((lng) => covers(drawn[0], { lat: 35, lng }))).toEqual([false, true]);
  });

  test('has less detail further out', () => {
    expect(vertexCount(plan(islands, viewOf(139, 11)))).toBeLessThan(
      vertexCount(plan(islands, viewOf(139, 14))),
    );
  });

  test('gives the very same path after a small pan', () => {
    expect(plan(islands, viewOf(139.01, 13))[0].path).toBe(plan(islands, viewOf(139, 13))[0].path);
  });

  test('keeps a long coast sharp where it is seen, by cutting off the rest', () => {
    const coast = shape([ring(139, 100_000, (index) => (index % 2 ? 1 : 1.0002))]);
    const [drawn] = plan(coast, viewOf(140, 17));
    const inView = (points) => points.filter((point) => isWithin(point, boundsOf(viewOf(140, 17)))).length;
    expect(
      inView(drawn.path.coordinates.map(({ latitude: lat, longitude: lng }) => ({ lat, lng }))),
    ).toBeGreaterThanOrEqual(
      inView(coast.outline.coordinates[0][0].slice(1).map(([lng, lat]) => ({ lat, lng }))),
    );
    expect(vertexCount([drawn])).toBeLessThan(1000);
    expect([139.999, 140.001].map((lng) => covers(drawn, { lat: 35, lng }))).toEqual([true, false]);
  });

  test('gives up detail, not the shape, where the zoom alone would break the budget', () => {
    const jagged = shape(...range(200).map(() => [ring(139, 400, (index) => (index % 2 ? 0.01 : 0.0104))]));
    const drawn = plan(jagged, viewOf(139, 14));
    expect(drawn.length).toBe(200);
    expect(vertexCount(drawn)).toBeLessThanOrEqual(30_000);
  });
});

describe.skipIf(!hasRealData).each([
  ['20 Tokyo wards', '13', 10_000],
  ['20 municipalities of Nagasaki', '42', 100_000],
])('A search of %s', (_name, prefecture, leastVertices) => {
  let built, results, scene;

  // As though every town had a sale.
  beforeAll(async () => {
    const { geography, read } = (built = await buildRealGeography([prefecture]));
    const all = await geography.municipalitiesIn(JAPAN_BOUNDS);
    [results, scene] = [[], { districts: [], borders: [] }];
    for (const municipality of all.sort((a, b) => a.code - b.code).slice(0, 20)) {
      const { code } = municipality;
      const names = (await read(municipalityPath(code))).towns.map(({ name }) => name);
      const districts = [...new Set(await geography.matchDistricts(code, names))];
      results.push(...districts.map((district) => ({ district, municipality, rows: [0] })));
      scene.districts.push(...districts.filter(({ outline }) => outline));
      scene.borders.push({
        key: code,
        outline: await geography.municipalityOutline(code),
        centre: municipality.centre,
      });
    }
  });
  afterAll(() => built?.remove());

  test('mounts at most 150 pins, 1,500 polygons and 30,000 vertices, at every zoom', () => {
    const unthinned = sum(
      [...scene.districts, ...scene.borders],
      ({ outline }) => outline.coordinates.flat(2).length,
    );
    expect(unthinned).toBeGreaterThan(leastVertices);
    for (const zoom of range(MIN_ZOOM, MAX_ZOOM).map((whole) => whole + 0.1)) {
      for (const border of scene.borders.filter((_, index) => (index + Math.floor(zoom)) % 3 === 0)) {
        for (const size of [PHONE, TABLET]) {
          const viewport = { camera: { ...border.centre, zoom }, size };
          const mounted = [
            ...Object.values(planGround(scene, viewport)).flat(),
            ...planSelected([border], viewport),
          ];
          const pins = placePins(results, viewport);
          expect(vertexCount(mounted)).toBeLessThanOrEqual(30_000);
          expect(mounted.length).toBeLessThanOrEqual(1500);
          expect(pins.length).toBeLessThanOrEqual(150);
          expect(sum(pins, ({ count }) => count)).toBe(results.length);
        }
      }
    }
  });

  test('still shades the ground beneath the pins in view', () => {
    const isShaded = scene.borders.flatMap(({ centre }) => {
      const viewport = { camera: { ...centre, zoom: 13 }, size: PHONE };
      const drawn = planGround(scene, viewport).districts;
      return scene.districts
        .filter((district) => isWithin(district.centre, boundsOf(viewport)))
        .map((district) =>
          drawn.some((polygon) => polygon.shapeKey === district.key && covers(polygon, district.centre)),
        );
    });
    expect(isShaded.length).toBeGreaterThan(100);
    // The rest are thinner than a line.
    expect(sum(isShaded) / isShaded.length).toBeGreaterThan(0.99);
  });
});
