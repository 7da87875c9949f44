import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { at, box, buildInventedGeography, covers } from '../../test/invented-geography';
import { createGeography } from './create-geography';

/** An L, a square in its crook, a pair of islands and a far square, as x, y, width and height. */
const BOXES = {
  28201: [
    [0, 0, 8, 2],
    [0, 2, 2, 6],
  ],
  28202: [[2, 2, 3, 3]],
  28203: [
    [7, 7, 1, 1],
    [11, 0, 2, 2],
  ],
  28204: [[10, 10, 2, 2]],
};

/** One border, as two prefectures drew it: up to 25 m apart, with both gaps and overlaps. */
const border = (phase) =>
  Array.from({ length: 21 }, (_, y) => at(32 + (y % 20 && Math.sin(y * phase) / 36), y / 5));

const { geography, read, remove } = await buildInventedGeography({
  ...Object.fromEntries(
    Object.entries(BOXES).map(([code, boxes]) => [
      code,
      { areas: boxes.map((each) => ['本町', box(...each)]), towns: [['本町', boxes[0][0], boxes[0][1]]] },
    ]),
  ),
  28205: { areas: [['西', [at(30, 0), ...border(1), at(30, 4), at(30, 0)]]], towns: [['西', 30, 0]] },
  29201: {
    areas: [['東', [at(34, 0), at(34, 4), ...border(2).reverse(), at(34, 0)]]],
    towns: [['東', 33, 0]],
  },
  28199: { areas: [['', box(40, 0)]], towns: [] },
});
afterAll(remove);

const view = (x, y, width, height) => [...at(x, y), ...at(x + width, y + height)];
const codesIn = async (bounds) => (await geography.municipalitiesIn(bounds)).map(({ code }) => code);
const latLng = ([lng, lat]) => ({ lat, lng });

function watched() {
  const paths = [];
  const watchedRead = (path) => {
    paths.push(path);
    return read(path);
  };
  return { paths, geography: createGeography(watchedRead) };
}

it('finds exactly the municipalities whose outline meets a view', () => {
  const start = fc.integer({ min: -2, max: 13 }).map((cell) => cell + 0.25);
  const length = fc.nat(8).map((cells) => cells + 0.5);
  return fc.assert(
    fc.asyncProperty(start, start, length, length, fc.nat(4), async (x, y, width, height, limit) => {
      const meets = ([left, bottom, w, h]) =>
        left < x + width && x < left + w && bottom < y + height && y < bottom + h;
      const expected = Object.keys(BOXES).filter((code) => BOXES[code].some(meets));
      const bounds = view(x, y, width, height);
      expect((await codesIn(bounds)).sort()).toEqual(expected);
      expect(await geography.hasMoreMunicipalitiesThan(limit, bounds)).toBe(expected.length > limit);
    }),
    { numRuns: 500 },
  );
});

it('lists the nearest to the centre of the view first', async () => {
  expect(await codesIn(view(4, 4, 18, 10))).toEqual(['28204', '28203', '28202']);
});

it('reads only the index for a wide view, and a file only once', async () => {
  const { paths, geography } = watched();
  expect(await geography.hasMoreMunicipalitiesThan(1, view(3, 3, 20, 20))).toBe(true);
  await geography.municipalitiesIn(view(-1, -1, 60, 60));
  expect(paths).toEqual(['index.geodata']);
  await Promise.all([geography.matchDistricts('28202', ['本町']), geography.municipalityOutline('28202')]);
  expect(paths).toEqual(['index.geodata', '28/28202.geodata']);
});

it('finds the municipality at a point, and none at sea or on land that belongs to none', async () => {
  expect(await geography.municipalityAt(latLng(at(3, 3)))).toMatchObject({
    code: '28202',
    romaji: 'Mihon-shi',
    prefectureRomaji: 'Mihon',
    bounds: view(2, 2, 3, 3),
  });
  expect(await geography.municipalityAt(latLng(at(6, 6)))).toBeNull();
  expect(await geography.municipalityAt(latLng(at(40.5, 0.5)))).toBeNull();
});

it('leaves no gap and no overlap between prefectures that drew their border differently', async () => {
  const outlines = await Promise.all(['28205', '29201'].map((code) => geography.municipalityOutline(code)));
  for (let y = 0.0511; y < 4; y += 0.1) {
    for (let x = 31.9503; x < 32.05; x += 0.004) {
      expect(outlines.filter((outline) => covers(outline, x, y))).toHaveLength(1);
    }
  }
});

it('tries a failed read again', async () => {
  const failing = new Set(['index.geodata', '28/28202.geodata']);
  const flaky = createGeography((path) =>
    failing.delete(path) ? Promise.reject(new Error('offline')) : read(path),
  );
  await expect(flaky.municipalityOutline('28202')).rejects.toThrow('offline');
  await expect(flaky.municipalityOutline('28202')).rejects.toThrow('offline');
  expect(covers(await flaky.municipalityOutline('28202'), 3, 3)).toBe(true);
});

it('refuses an unknown code without asking for its file', async () => {
  const { paths, geography } = watched();
  expect(await geography.municipality('99999')).toBeNull();
  await expect(geography.matchDistricts('../x', [])).rejects.toThrow('No municipality has the code ../x');
  expect(paths).toEqual(['index.geodata']);
});

it('says so when the files are of another version', async () => {
  await expect(createGeography(async () => ({ version: 0 })).municipality('28201')).rejects.toThrow(
    'npm run geo',
  );
});
