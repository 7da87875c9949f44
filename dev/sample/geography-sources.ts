import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Feature } from 'geojson';
import Papa from 'papaparse';
import { romanise } from '../../scripts/geo/places/romanise';
import { sampleDistricts, type SampleDistrict } from './city';
import { WARDS } from './wards';

/** In degrees: about 100 m. */
const HALF_PLATFORM = 0.001;

const collection = (features: Feature[]) => JSON.stringify({ type: 'FeatureCollection', features });

function smallArea({ ward, name, outline }: SampleDistrict, index: number): Feature[] {
  if (!outline) return [];
  const keyCode = ward.code + String(index + 1).padStart(4, '0');
  return [
    {
      type: 'Feature',
      properties: { KEY_CODE: keyCode, S_NAME: name, HCODE: '8101' },
      geometry: { type: 'Polygon', coordinates: [outline] },
    },
  ];
}

function town({ ward, name, kana, point }: SampleDistrict) {
  if (!point) return [];
  return {
    都道府県コード: '13',
    都道府県名: '東京都',
    都道府県名カナ: 'トウキョウト',
    都道府県名ローマ字: 'TOKYO TO',
    市区町村コード: ward.code,
    市区町村名: ward.name,
    市区町村名カナ: ward.kana,
    市区町村名ローマ字: romanise(ward.kana).replace(/KU$/, ' KU'),
    大字町丁目名: name,
    大字町丁目名カナ: kana,
    大字町丁目名ローマ字: romanise(kana),
    '小字・通称名': '',
    緯度: point[1],
    経度: point[0],
  };
}

function platform({ name, point, kmFromCentre }: SampleDistrict, index: number): Feature {
  const [lng, lat] = point!;
  const code = String(index + 1).padStart(6, '0');
  return {
    type: 'Feature',
    properties: {
      N02_003: kmFromCentre < 7 ? '都心線' : '郊外線',
      N02_004: '見本鉄道',
      N02_005: name,
      N02_005c: code,
      N02_005g: code,
    },
    geometry: {
      type: 'LineString',
      coordinates: [-HALF_PLATFORM, HALF_PLATFORM].map((offset) => [lng + offset, lat]),
    },
  };
}

/** Writes the invented city into `dir`, laid out like the downloads in `DATA_DIR/geo`. */
export function writeSampleSources(dir: string): void {
  const write = (path: string, text: string) => {
    mkdirSync(dirname(join(dir, path)), { recursive: true });
    writeFileSync(join(dir, path), gzipSync(text));
  };
  const districts = sampleDistricts();

  write('small-areas/index.json.gz', JSON.stringify({ admins: WARDS.map(({ code }) => code) }));
  for (const ward of WARDS) {
    const areas = districts.filter((district) => district.ward === ward).flatMap(smallArea);
    write(`small-areas/13/${ward.code}.json.gz`, collection(areas));
  }
  write('towns.csv.gz', Papa.unparse(districts.flatMap(town), { newline: '\n' }));
  write('stations.geojson.gz', collection(districts.filter(({ hasStation }) => hasStation).map(platform)));
}
