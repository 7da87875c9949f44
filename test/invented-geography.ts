import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import Papa from 'papaparse';
import { createGeography } from '@/geography/create-geography';
import { buildGeography } from '../scripts/geo/build-geography';
import { SMALL_AREAS_INDEX, smallAreasPath, STATIONS_FILE, TOWNS_FILE } from '../scripts/geo/sources';
import { folderReader } from '../server/folder-reader';

/** Invented places lie on squared paper. A cell is about 450 m wide and 550 m high. */
export const at = (x: number, y: number): [number, number] => [135 + x / 200, 35 + y / 200];

export const box = (x: number, y: number, width = 1, height = 1) => [
  at(x, y),
  at(x + width, y),
  at(x + width, y + height),
  at(x, y + height),
  at(x, y),
];

export const covers = (outline: MultiPolygon | null, x: number, y: number): boolean =>
  !!outline && booleanPointInPolygon(at(x, y), outline);

export interface InventedMunicipality {
  /** Census areas. The one named `water` is water. */
  areas: [name: string, ...rings: number[][][]][];
  /** Gazetteer rows, each with its point in the middle of a cell. */
  towns: [name: string, x: number, y: number, more?: { romaji?: string; section?: string }][];
}

/** Runs the real build on invented sources, keyed by municipality code. */
export async function buildInventedGeography(municipalities: Record<string, InventedMunicipality>) {
  const dir = await mkdtemp(join(tmpdir(), 'geography-'));
  const write = async (path: string, text: string) => {
    await mkdir(dirname(join(dir, path)), { recursive: true });
    await writeFile(join(dir, path), gzipSync(text));
  };
  const rows: unknown[][] = [['都道府県コード']];
  for (const [code, { areas, towns }] of Object.entries(municipalities)) {
    const features = areas.map(([name, ...coordinates], index) => ({
      properties: { KEY_CODE: code + index, S_NAME: name, HCODE: name === 'water' ? '8154' : '8101' },
      geometry: { type: 'Polygon', coordinates },
    }));
    await write(smallAreasPath(code), JSON.stringify({ features }));
    const start = [
      code.slice(0, 2),
      '見本県',
      'ミホンケン',
      'MIHON KEN',
      code,
      '見本市',
      'ミホンシ',
      'MIHON SHI',
    ];
    for (const [name, x, y, more] of towns) {
      rows.push([...start, name, '', more?.romaji, more?.section, ...at(x + 0.5, y + 0.5).reverse()]);
    }
  }
  await write(SMALL_AREAS_INDEX, JSON.stringify({ admins: Object.keys(municipalities) }));
  await write(TOWNS_FILE, Papa.unparse(rows));
  await write(STATIONS_FILE, JSON.stringify({ features: [] }));

  const outDir = join(dir, 'built');
  await buildGeography({ sourceDir: dir, outDir });
  const read = folderReader(outDir);
  return {
    sourceDir: dir,
    read,
    geography: createGeography(read),
    remove: () => rm(dir, { recursive: true }),
  };
}
