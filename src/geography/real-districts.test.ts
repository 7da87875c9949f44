import { join } from 'node:path';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dataDir } from '../../scripts/data-dir';
import { readCensusAreas } from '../../scripts/geo/sources';
import { hasRealData } from '../../test/real-data';
import { buildRealGeography } from '../../test/real-geography';
import { municipalityPath } from './file-formats';
import { readMunicipalityCodes } from './municipality-index';
import { innermostPoint } from './shapes';
import { currentMunicipalityCode } from './ward-changes';

/** Model-labelled: a name in MLIT's rows, and all the census areas that it covers. */
const CASES = [
  ['13120', '豊玉北', /^豊玉北.丁目$/],
  ['13103', '芝', /^芝.丁目$/],
  ['01101', '北１条西', /^北一条西.+丁目$/],
  ['01101', '宮の森４条', /^宮の森四条.+丁目$/],
  ['11203', '大字新堀', /^大字新堀$/],
  ['11203', '芝', /^芝.丁目$/],
  ['11203', '大字芝', /^大字芝$/],
  ['11225', '下藤沢', /^大字下藤沢$/],
  ['27141', '甲斐町東', /^甲斐町東.丁$/],
  ['14153', '若松', /^若松（.）.丁目$/],
  ['28210', '加古川町', /^加古川町/],
  ['47214', '平良', /^平良字/],
  ['26102', '出水学区', /^出水/],
  ['42209', '美津島町鷄知', /^美津島町鶏知$/],
  ['13101', '神田三崎町', /^三崎町.丁目$/],
  ['22131', '高林', /^高林.丁目$/],
  ['22138', '高林', /^高林.丁目$/, '22131'],
];

describe.skipIf(!hasRealData)('the real geography', () => {
  let built;
  beforeAll(async () => {
    built = await buildRealGeography([
      ...CASES.map(([code]) => code),
      '2213',
      '13199',
      '13209',
      '13362',
      '23215',
    ]);
  });
  afterAll(() => built?.remove());

  it.each(CASES.map(([code, name, areas, censusCode = code]) => ({ code, name, areas, censusCode })))(
    'gives $code $name the census areas $areas and no others',
    async ({ code, name, areas, censusCode }) => {
      const [{ outline }] = await built.geography.matchDistricts(code, [name]);
      const census = (await readCensusAreas(join(dataDir(), 'geo'), censusCode)).filter(
        (area) => !area.isWater,
      );
      const names = [...new Set(census.map((area) => area.name))];
      const middleOf = (name) =>
        innermostPoint(census.filter((area) => area.name === name).map(({ polygon }) => polygon.coordinates));
      const covered = names.filter((each) => booleanPointInPolygon(middleOf(each), outline));
      expect(covered).not.toHaveLength(0);
      expect(covered).toEqual(names.filter((each) => areas.test(each)));
    },
  );

  it.each([
    ['13209', '金井ヶ丘'],
    ['23215', '（大字なし）'],
  ])('lists %s %s as not located', async (code, name) => {
    expect(await built.geography.matchDistricts(code, [name])).toMatchObject([
      { name, outline: null, placement: 'municipality' },
    ]);
  });

  it('makes one district of 下藤沢 and 大字下藤沢', async () => {
    expect(new Set(await built.geography.matchDistricts('11225', ['下藤沢', '大字下藤沢'])).size).toBe(1);
  });

  it('counts only the three current wards of Hamamatsu, but knows the seven before them', async () => {
    const inView = await built.geography.municipalitiesIn([137.4, 34.6, 138.1, 35.4]);
    expect(inView.map(({ name }) => name).sort()).toEqual(['浜松市中央区', '浜松市天竜区', '浜松市浜名区']);
    const codes = await readMunicipalityCodes(built.read);
    expect(codes.filter((code) => code.startsWith('22'))).toHaveLength(10);
    expect(codes).not.toContain('13199');
  });

  it.each([
    ['初生町', '22138'],
    ['都田町', '22139'],
  ])('puts %s of the divided Kita-ku in %s', async (name, code) => {
    const [{ centre }] = await built.geography.matchDistricts('22135', [name]);
    expect(await built.geography.municipalityAt(centre)).toMatchObject({ code });
    expect(currentMunicipalityCode('22135', name)).toBe(code);
  });

  it('has romaji for municipalities and districts', async () => {
    expect(await built.geography.municipality('01101')).toMatchObject({ romaji: 'Sapporo-shi Chuo-ku' });
    expect(await built.geography.municipality('13362')).toMatchObject({
      name: '利島村',
      prefectureRomaji: 'Tokyo',
    });
    expect(await built.geography.matchDistricts('13120', ['豊玉北'])).toMatchObject([
      { romaji: 'Toyotamakita' },
    ]);
    expect(await built.geography.matchDistricts('28210', ['加古川町'])).toMatchObject([
      { romaji: 'Kakogawacho' },
    ]);
  });

  it('draws Nerima with its exclave and no holes', async () => {
    const { coordinates } = await built.geography.municipalityOutline('13120');
    expect(coordinates.map((rings) => rings.length)).toEqual([1, 1]);
  });

  it('has the pin of every town inside its outline', async () => {
    for (const code of await readMunicipalityCodes(built.read)) {
      const { towns } = await built.read(municipalityPath(code));
      const districts = await built.geography.matchDistricts(
        code,
        towns.map(({ name }) => name),
      );
      const astray = districts.filter(
        ({ centre, outline }) => outline && !booleanPointInPolygon([centre.lng, centre.lat], outline),
      );
      expect(astray.map(({ key }) => key)).toEqual([]);
    }
  });
});
