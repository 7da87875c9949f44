import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { copyProject, uploadedFiles } from './project-copy';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const IOS_APP = 'ios/PropertyPriceMap';
const RELEASE = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_PROXY_URL: 'https://prices.example',
  GOOGLE_MAPS_ANDROID_KEY: 'a-map-key',
};

const permissionsIn = (manifest) =>
  (manifest.match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
    name: /android:name="[\w.]*\.(\w+)"/.exec(tag)[1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));

async function projectWith(...files) {
  const project = await copyProject();
  onTestFinished(project.remove);
  for (const path of files.map((file) => join(project.dir, file))) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, '');
  }
  return project;
}

describe('Prebuilt with no settings', () => {
  let project;
  beforeAll(async () => {
    project = await copyProject();
    await project.expo('prebuild --no-install');
  });
  afterAll(() => project?.remove());

  test('the Android app and its modules ask only for the internet and foreground location', async () => {
    const { packages } = JSON.parse(await project.read('package-lock.json'));
    const ofModules = Object.keys(packages)
      .filter((path) => !packages[path].dev)
      .map((path) => join(project.dir, path, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const manifests = await Promise.all([
      project.read(MANIFEST),
      ...ofModules.map((path) => readFile(path, 'utf8')),
    ]);
    const all = manifests.flatMap(permissionsIn);
    const asked = all.filter(({ name }) => !all.some((other) => other.name === name && other.isRemoved));
    expect(new Set(asked.map(({ name }) => name))).toEqual(
      new Set(['INTERNET', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']),
    );
  });

  test('the iOS app asks only for foreground location, in both languages', async () => {
    const info = await project.read(`${IOS_APP}/Info.plist`);
    expect(info.match(/\w*(UsageDescription|BackgroundModes)\w*/g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
    const wording = (language) => project.read(`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(await wording('en')).toMatch(/UsageDescription.*Your location/);
    expect(await wording('ja')).toMatch(/UsageDescription.*現在地/);
  });
});

describe('A release build', () => {
  test.each([
    ['on EAS', 'prebuild --no-install', { EAS_BUILD_PROFILE: 'production' }],
    [
      'by Gradle',
      'export:embed --platform android --dev false --entry-file src/entry.ts --bundle-output out.js',
      {},
    ],
  ])('%s stops, and names all that it lacks', async (_where, command, settings) => {
    const project = await projectWith();
    await expect(
      project.expo(command, { ...settings, EXPO_PUBLIC_PROXY_URL: 'http://prices.example' }),
    ).rejects.toThrow(/npm run geo.*EXPO_PUBLIC_PROXY_URL.*GOOGLE_MAPS_ANDROID_KEY/s);
  });

  test("takes the map's key from the environment, and opens links to the proxy's host", async () => {
    const project = await projectWith('generated/geo/index.geodata');
    await project.expo('prebuild --no-install', RELEASE);
    expect(await project.read(MANIFEST)).toMatch(
      /geo\.API_KEY" android:value="a-map-key".*android:host="prices\.example"/s,
    );
    expect(await project.read(`${IOS_APP}/PropertyPriceMap.entitlements`)).toContain(
      'applinks:prices.example',
    );
  });

  test('uploads the geography and no secret', async () => {
    const secrets = [
      '.env',
      '.env.local',
      'src/.env',
      'credentials.json',
      'upload.jks',
      'data/a.json',
      '.cache/a',
    ];
    const project = await projectWith('generated/geo/13/13120.geodata', ...secrets);
    const uploaded = await uploadedFiles(project.dir);
    expect(uploaded).toContain('generated/geo/13/13120.geodata');
    expect(uploaded.filter((file) => secrets.includes(file))).toEqual([]);
  });
});
