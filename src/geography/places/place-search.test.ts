import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { sampleDistricts } from '../../../dev/sample/city';
import { writeSampleSources } from '../../../dev/sample/geography-sources';
import { buildGeography } from '../../../scripts/geo/build-geography';
import { folderReader } from '../../../server/folder-reader';
import { createGeography } from '../create-geography';
import { boundsOf } from '../viewport';
import { QueryTooLongError } from './place';
import { createPlaceSearch } from './place-search';

const dir = await mkdtemp(join(tmpdir(), 'places-'));
afterAll(() => rm(dir, { recursive: true }));
writeSampleSources(dir);
await buildGeography({ sourceDir: dir, outDir: dir });
const read = folderReader(dir);
const places = createPlaceSearch(read);
const labels = async (text, query) =>
  (await places.search(text, query)).map(({ municipality, name }) => `${municipality} ${name}`);

test.each([
  '練馬',
  '練馬区',
  'ねりま',
  'ネリマ',
  'ﾈﾘﾏ',
  'Nerima',
  'ＮＥＲＩＭＡ－ＫＵ',
  ' Nerima City ',
  'ねりｍ',
  '東京都練馬',
])('%s finds Nerima first', async (text) => expect((await labels(text))[0]).toBe('練馬区 練馬区'));

test.each(['Kōtō', 'Ko\u0304to\u0304', 'Kôtô', 'koutou', 'Kohtoh-ku', 'こうとう'])(
  '%s finds Koto first',
  async (text) => expect((await labels(text))[0]).toBe('江東区 江東区'),
);

test.each([
  '小春町駅',
  'こはるちょうえき',
  'Koharucho Station',
  'koharucho-eki',
  'Koharucho Sta.',
  '練馬区 小春町駅',
  '郊外線「小春町」駅 徒歩5分',
])('%s finds the station first', async (text) => expect((await labels(text))[0]).toBe('練馬区 小春町駅'));

test.each([
  '東京都練馬区千鳥ヶ丘6-12-1',
  '〒176-0012　東京都練馬区千鳥が丘６丁目１２−１　コーポ若竹台３０１号室',
  '日本、〒176-0012 東京都 練馬区 千鳥ケ丘六丁目12番1号',
  '所在地：練馬区千鳥ヶ丘６ー１２\n',
  '千鳥ヶ丘6-12-1',
  'ねりまくちどりがおか6-12',
  '6 Chome-12-1 Chidorigaoka, Nerima City, Tokyo 176-0012, Japan',
  'Aozora Court #301, 6-12-1 Chidorigaoka, Nerima-ku',
])('the address %s finds its town first', async (text) =>
  expect((await labels(text))[0]).toBe('練馬区 千鳥ヶ丘'),
);

test('an address in an unknown town leads to its municipality', async () => {
  expect(await labels('東京都練馬区架空1-2-3')).toEqual(['練馬区 練馬区']);
});

test('a station borrows its town’s reading, and knows the district that it stands in', async () => {
  const [lng, lat] = sampleDistricts().find(({ name }) => name === '菊森').point;
  expect((await places.search('菊森駅'))[0]).toMatchObject({
    kind: 'station',
    romaji: 'Kikumori',
    district: '菊森',
    prefecture: '東京都',
    municipalityCode: '13120',
    point: { lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) },
  });
});

test('namesakes come nearest first, and their city tells them apart', async () => {
  expect(await labels('本町', { near: { lat: 35.79, lng: 139.67 } })).toEqual([
    '板橋区 本町',
    '中野区 本町',
    '渋谷区 本町',
  ]);
  for (const text of ['中野区本町', '中野本町', '本町 中野', 'Honcho, Nakano']) {
    expect(await labels(text)).toEqual(['中野区 本町']);
  }
});

test('a search for towns and stations answers a ward’s name with what is in it', async () => {
  const found = await places.search('練馬区', { kinds: ['town', 'station'] });
  expect(new Set(found.map(({ kind, municipality }) => `${municipality} ${kind}`))).toEqual(
    new Set(['練馬区 station', '練馬区 town']),
  );
});

test('a ward’s camera just fits it on a map of the given size', async () => {
  const size = { width: 800, height: 900 };
  const [{ camera }] = await places.search('練馬区', { mapSize: size });
  const { bounds } = await createGeography(read).municipality('13120');
  const [west, , east] = boundsOf({ camera, size });
  expect([west, east]).toEqual([expect.closeTo(bounds[0], 4), expect.closeTo(bounds[2], 4)]);
});

test.each(['', '　', '〒', '---', 'zzzz', '.*', '<q>', '😀'])('"%s" finds nothing', async (text) => {
  expect(await labels(text)).toEqual([]);
});

test('any text gets an answer with each place once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'北区駅 1-kita線') })),
      async (text) => {
        const keys = (await places.search(text)).map(({ key }) => key);
        expect(new Set(keys).size).toBe(keys.length);
      },
    ),
  ));

test('text over 200 characters is refused before anything is read', async () => {
  const unreadable = createPlaceSearch(() => Promise.reject(new Error('read')));
  await expect(unreadable.search('あ'.repeat(201))).rejects.toThrow(QueryTooLongError);
  expect(await places.search('𠮷'.repeat(200))).toEqual([]);
});

test.each(['index', 'names', 'spots'])(
  'a failed read of the %s is reported, and tried again',
  async (part) => {
    let isDown = true;
    const flaky = createPlaceSearch((path) =>
      isDown && path.includes(part) ? Promise.reject(new Error('down')) : read(path),
    );
    await expect(flaky.search('菊森')).rejects.toThrow('down');
    isDown = false;
    expect(await flaky.search('菊森')).toHaveLength(2);
  },
);
