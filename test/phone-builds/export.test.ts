import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildSampleGeography } from '../../dev/backend';
import { copyProject } from './project-copy';

const HERMES_MAGIC = 'c61fbc03c103191f';
const PROXY_URL = 'https://prices.example';
const API_KEY = 'a-key-that-must-not-ship';
/** Its compiler is published for no other kind of Linux. */
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

let project, exported, geodataHashes;

beforeAll(async () => {
  project = await copyProject();
  const geoDir = await buildSampleGeography(join(project.dir, 'generated'));
  const files = (await readdir(geoDir, { recursive: true })).filter((file) => file.endsWith('.geodata'));
  geodataHashes = await Promise.all(
    files.map(async (file) => hash('md5', await readFile(join(geoDir, file)))),
  );
  await project.expo(`export -p ios -p android --source-maps${canCompile ? '' : ' --no-bytecode'}`, {
    EXPO_PUBLIC_PROXY_URL: PROXY_URL,
    REINFOLIB_API_KEY: API_KEY,
  });
  exported = JSON.parse(await project.read('dist/metadata.json')).fileMetadata;
});
afterAll(() => project?.remove());

describe.each(['ios', 'android'])('The %s bundle', (platform) => {
  const bundle = () => readFile(join(project.dir, 'dist', exported[platform].bundle));

  test.runIf(canCompile)('is Hermes bytecode', async () => {
    expect((await bundle()).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the native map and storage, and nothing of development, the proxy or the web', async () => {
    const { sources } = JSON.parse(await project.read(`dist/${exported[platform].bundle}.map`));
    const holding = (pattern) => sources.filter((source) => pattern.test(source));
    for (const part of [/\/map-canvas\.tsx/, /\/react-native-maps\//, /\/expo-sqlite\//])
      expect(holding(part)).not.toEqual([]);
    expect(holding(/^(?!.*node_modules).*(\/(dev|test|e2e|bench|server|scripts)\/|\.(web|test)\.)/)).toEqual(
      [],
    );
    expect(holding(/node_modules\/(maplibre-gl|dexie|react-native-web|react-dom|fastify)\//)).toEqual([]);
  });

  test("holds the proxy's address and not its key", async () => {
    const bytes = await bundle();
    expect([bytes.includes(PROXY_URL), bytes.includes(API_KEY)]).toEqual([true, false]);
  });

  test('has each file of the geography beside it, as an asset', () => {
    const assets = exported[platform].assets.filter(({ ext }) => ext === 'geodata');
    expect(assets.length).toBeGreaterThan(23);
    expect(new Set(assets.map(({ path }) => basename(path)))).toEqual(new Set(geodataHashes));
  });
});
