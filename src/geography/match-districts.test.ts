import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { at, box, buildInventedGeography, covers } from '../../test/invented-geography';

/**
 * Each line is a strip of cells, far from the others. A cell is its census name, then after `<` the
 * gazetteer towns whose point it holds.
 */
const STRIPS = `
  松一丁目<松一丁目 松二丁目<松二丁目 松浦一丁目<松浦一丁目 大字松<大字松 松一丁目
  北一条西一丁目<北一条西一丁目 北一一条西一丁目<北十一条西一丁目
  竹（一）一丁目<竹一丁目 竹（二）二丁目<竹二丁目 梅町一丁<梅町一丁 梅町二丁<梅町二丁 上八丁<上八丁 上<上
  大字鶴ケ沢<大字鶴ケ沢,鶴ケ沢一丁目
  桐町中<桐町中 桐町浜<桐町浜 桐町駅前一丁目<桐町駅前一丁目 桐山<桐山
  楓字前田<楓 楓字後田 楓字奥 柳<柳
  栗<杉町栗 本町<杉町本町 柿<柿 本町<本町
  朝日鍵屋町<鍵屋町 朝日上鍵屋町<上鍵屋町 朝日第二紙屋町<紙屋町 夕日朝日町<朝日町
  第一区<藤 第二区<菊,萩 第三区<柳
  桑甲<桑甲 桑乙<桑乙 桃新田<桃新田
  東谷<東谷 芹<芹 東野<東野
  榊字森<榊字森,榊 榊字浦<榊字浦
  笹上<葵町笹 笹下 葦<葦 笹川
  楓字飛地`
  .trim()
  .split('\n')
  .flatMap((line, row) =>
    line
      .trim()
      .split(' ')
      .map((cell, x) => ({
        name: cell.split('<')[0],
        towns: cell.split('<')[1]?.split(',') ?? [],
        x,
        y: row * 10,
      })),
  );

const { geography, remove } = await buildInventedGeography({
  '28201': {
    areas: STRIPS.map(({ name, x, y }) => [name, box(x, y)]),
    towns: STRIPS.flatMap(({ towns, x, y }) => towns.map((town) => [town, x, y])),
  },
  '28202': {
    areas: [
      ['環', box(20, 0, 3, 3), box(21, 1).reverse()],
      ['芯一丁目', box(21, 1)],
      ['環', box(26, 0)],
      ['water', box(23, 0, 3, 1)],
      ['港町', box(20, 5, 2, 1)],
    ],
    towns: [
      ['環', 20, 0],
      ['芯一丁目', 21, 1, { romaji: 'SHIN 1' }],
      ['港町', 20, 5],
      ['港町', 21, 5, { section: '北免' }],
    ],
  },
});
afterAll(remove);

const match = (...names) => geography.matchDistricts('28201', names);
const groundOf = ({ outline }) => STRIPS.filter(({ x, y }) => covers(outline, x + 0.5, y + 0.5));
const areasOf = (district) =>
  groundOf(district)
    .map(({ name }) => name)
    .join(' ');
const pointOf = ({ centre }) => [centre.lng, centre.lat];
const near = (point) => point.map((degrees) => expect.closeTo(degrees, 5));

describe('a name covers', () => {
  it.each([
    ['its 丁目 and exclaves, but not longer names', '松', '松一丁目 松二丁目 松一丁目'],
    ['only the 大字 where the census has both', '大字松', '大字松'],
    ['the 大字 when written with 字', '字松', '大字松'],
    ['the same number in kanji, and no other', '北１条西', '北一条西一丁目'],
    ['a number written digit by digit', '北11条西', '北一一条西一丁目'],
    ['areas with notes in brackets', '竹', '竹（一）一丁目 竹（二）二丁目'],
    ['its town when it has a reading in brackets', '柿（かき）', '柿'],
    ['its town when it has a 丁目', '松浦3丁目', '松浦一丁目'],
    ['areas numbered with 丁', '梅町', '梅町一丁 梅町二丁'],
    ['no name that merely ends in 丁', '上', '上'],
    ['another spelling', ' 鶴ヶ澤　', '大字鶴ケ沢'],
    ['the towns of a former 町, but for those with 丁目', '桐町', '桐町中 桐町浜'],
    ['its 小字, on an island too', '楓', '楓字前田 楓字後田 楓字奥 楓字飛地'],
    ['an area that lacks the former 町', '杉町栗', '栗'],
    ['the namesake that holds its point', '杉町本町', '本町'],
    ['an area with a school district in front', '鍵屋町', '朝日鍵屋町'],
    ['the areas of its school district', '朝日学区', '朝日鍵屋町 朝日上鍵屋町'],
    ['an unclaimed area that holds its point alone', '藤', '第一区'],
    ['no area that holds other towns too', '菊', ''],
    ['no area for a stray point', '柳', '柳'],
    ['its lettered parts', '大字桑', '桑甲 桑乙'],
    ['no single longer name', '桃', ''],
    ['no scattered towns that start alike', '東', ''],
    ['related names that adjoin its point, and none beyond', '葵町笹', '笹上 笹下'],
    ['nothing when it is newer than the sources', '松ヶ丘', ''],
  ])('%s', async (_, name, expected) => {
    expect(areasOf((await match(name))[0])).toBe(expected);
  });
});

it('makes one district of two spellings, with the same key whichever is asked for', async () => {
  const [plain, marked] = await match('鶴ヶ沢', '大字鶴ケ沢');
  expect(plain).toBe(marked);
  expect(await match('鶴ヶ沢')).toMatchObject([{ key: plain.key, name: '鶴ヶ沢' }]);
  const [old, current] = await match('栗', '杉町栗');
  expect(old).toBe(current);
});

it('gives ground to the more exact of two names', async () => {
  expect((await match('桐町', '桐町中')).map(areasOf)).toEqual(['桐町浜', '桐町中']);
  expect(await match('藤', '第一区')).toMatchObject([{ placement: 'point' }, { placement: 'outline' }]);
});

it('marks an outline that rests on points alone', async () => {
  expect((await match('藤', '松')).map(({ isInferred }) => isInferred)).toEqual([true, undefined]);
});

it('pins a town with no ground at its point, and a 小字 at its own', async () => {
  const [town] = await match('菊');
  expect([town.placement, pointOf(town)]).toEqual(['point', near(at(1.5, 80.5))]);
  const [section] = await geography.matchDistricts('28202', ['港町北免']);
  expect([section.placement, pointOf(section)]).toEqual(['point', near(at(21.5, 5.5))]);
});

it('keeps unknown names apart at the centre of the municipality, and joins those that are none', async () => {
  const { centre } = await geography.municipality('28201');
  const districts = await match('松ヶ丘', 'constructor', '', ' ', '（大字なし）');
  expect(districts.map(({ key }) => key)).toEqual([
    '28201/松ヶ丘',
    '28201/constructor',
    '28201/',
    '28201/',
    '28201/',
  ]);
  for (const each of districts)
    expect(each).toMatchObject({ centre, outline: null, placement: 'municipality' });
});

it('keeps holes and islands, and leaves water unpainted', async () => {
  const [ring, core] = await geography.matchDistricts('28202', ['環', '芯']);
  const spots = [
    [20.5, 0.5],
    [26.5, 0.5],
    [21.5, 1.5],
    [24.5, 0.5],
  ];
  expect(spots.map(([x, y]) => covers(ring.outline, x, y))).toEqual([true, true, false, false]);
  expect(booleanPointInPolygon(pointOf(ring), ring.outline)).toBe(true);
  expect(core.romaji).toBe('Shin');
});

const written = STRIPS.flatMap(({ name, towns }) => [name, ...towns]);
const anyName = fc.oneof(
  fc.constantFrom(...written, '朝日学区'),
  fc
    .tuple(fc.constantFrom('', '大字', '字'), fc.constantFrom(...written), fc.nat(5))
    .map(([mark, name, length]) => mark + name.slice(0, length)),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);

it('never paints ground twice, and keeps every pin inside its outline, whatever the names', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyName, { maxLength: 40, size: 'max' }), async (names) => {
      const districts = [...new Set(await match(...names))];
      const ground = districts.flatMap(groundOf);
      expect(new Set(ground).size).toBe(ground.length);
      expect(new Set(districts.map(({ key }) => key)).size).toBe(districts.length);
      for (const district of districts.filter(({ outline }) => outline)) {
        expect(booleanPointInPolygon(pointOf(district), district.outline)).toBe(true);
      }
    }),
  ));

it('gives the same districts in any order, and keys that hold alone and lead back to them', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyName), async (names) => {
      const districts = await match(...names);
      expect((await match(...[...names].reverse())).reverse()).toEqual(districts);
      for (const [position, { key, placement }] of districts.entries()) {
        if (placement !== 'municipality') expect(await match(names[position])).toMatchObject([{ key }]);
        expect(await match(key.slice('28201/'.length))).toMatchObject([{ key }]);
      }
    }),
  ));
