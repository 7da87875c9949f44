import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { unzipSync } from 'fflate';
import { extract } from 'tar';
import {
  readCensusCodes,
  SMALL_AREAS_DIR,
  SMALL_AREAS_INDEX,
  smallAreasPath,
  STATIONS_FILE,
  TOWNS_FILE,
} from './sources';

/** One public download, and how it becomes files of the source folder. */
export interface Dataset {
  name: string;
  url: string;
  /** The file or folder that it fills. */
  path: string;
  isIn(sourceDir: string): Promise<boolean>;
  /** Each file's path in the source folder, and its content before gzip. */
  unpack(downloaded: string): AsyncIterable<[path: string, content: Uint8Array]>;
}

const smallAreas: Dataset = {
  name: 'census boundaries',
  url: 'https://github.com/geolonia/e-stat-boundary-2020/archive/3ea8f0df8344af4f5cdea871cdb8ab3bb1d5c8ca.tar.gz',
  path: SMALL_AREAS_DIR,
  isIn: async (dir) =>
    existsSync(join(dir, SMALL_AREAS_INDEX)) &&
    (await readCensusCodes(dir)).every((code) => existsSync(join(dir, smallAreasPath(code)))),
  async *unpack(file) {
    const cwd = `${file}.unpacked`;
    const read = (path: string) => readFile(join(cwd, relative(SMALL_AREAS_DIR, path).replace(/\.gz$/, '')));
    await mkdir(cwd, { recursive: true });
    try {
      await extract({
        file,
        cwd,
        strict: true,
        strip: 2,
        filter: (path) => /^[^/]+\/docs\/.+\.json$/.test(path),
      });
      const index = await read(SMALL_AREAS_INDEX);
      const { admins } = JSON.parse(index.toString()) as { admins: string[] };
      for (const path of admins.map(smallAreasPath)) yield [path, await read(path)];
      yield [SMALL_AREAS_INDEX, index];
    } finally {
      await rm(cwd, { recursive: true });
    }
  },
};

const towns: Dataset = {
  name: 'town gazetteer',
  url: 'https://raw.githubusercontent.com/geolonia/japanese-addresses/384a5b52472363416275ac6c3e30a678b6b1252d/data/latest.csv',
  path: TOWNS_FILE,
  isIn: async (dir) => existsSync(join(dir, TOWNS_FILE)),
  async *unpack(file) {
    const content = await readFile(file);
    // A network's sign-in page also comes with status 200.
    if (!content.subarray(0, 100).includes('都道府県コード'))
      throw new Error('it is not the expected CSV file');
    yield [TOWNS_FILE, content];
  },
};

const STATIONS_IN_ZIP = 'UTF-8/N02-24_Station.geojson';

const stations: Dataset = {
  name: 'railway stations',
  url: 'https://nlftp.mlit.go.jp/ksj/gml/data/N02/N02-24/N02-24_GML.zip',
  path: STATIONS_FILE,
  isIn: async (dir) => existsSync(join(dir, STATIONS_FILE)),
  async *unpack(file) {
    const found = unzipSync(await readFile(file), { filter: ({ name }) => name.endsWith(STATIONS_IN_ZIP) });
    const [content] = Object.values(found);
    if (!content) throw new Error(`it holds no ${STATIONS_IN_ZIP}`);
    yield [STATIONS_FILE, content];
  },
};

export const DATASETS: readonly Dataset[] = [smallAreas, towns, stations];
