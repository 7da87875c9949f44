import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { create } from 'tar';
import { expect, it, onTestFinished } from 'vitest';
import { DATASETS } from './datasets';
import { fetchSources } from './fetch-sources';
import { readSourceText } from './sources';

const CSV = `"都道府県コード"\n${'"13"\n'.repeat(2000)}`;
const TOWNS = '/towns.csv.gz';

/** A local server with the three downloads, packed as their publishers pack them. */
async function setUp() {
  const dir = await mkdtemp(join(tmpdir(), 'sources-'));
  await mkdir(join(dir, 'repo/docs/13'), { recursive: true });
  await writeFile(join(dir, 'repo/docs/index.json'), '{"admins":["13120"]}');
  await writeFile(join(dir, 'repo/docs/13/13120.json'), 'areas');
  await create({ cwd: dir, file: join(dir, 'repo.tgz'), gzip: true }, ['repo']);
  const site = {
    files: {
      '/small-areas': await readFile(join(dir, 'repo.tgz')),
      [TOWNS]: Buffer.from(CSV),
      '/stations.geojson.gz': zipSync({
        'Shift-JIS/N02-24_Station.geojson': Buffer.from('other'),
        'UTF-8/N02-24_Station.geojson': Buffer.from('stations'),
      }),
    },
    etag: '"1"',
    breaksOff: undefined,
    requests: [],
  };
  const server = createServer(({ url, headers }, response) => {
    const start = headers['if-range'] === site.etag ? Number(/\d+/.exec(headers.range)) : 0;
    site.requests.push([url, start]);
    const body = site.files[url]?.subarray(start);
    if (!body) return response.writeHead(404).end();
    response.writeHead(start ? 206 : 200, { ETag: site.etag, 'Content-Length': body.length });
    if (site.breaksOff !== url) return response.end(body);
    response.write(body.subarray(0, 1000));
    site.breakOff = () => response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
    return rm(dir, { recursive: true });
  });

  const progress = [];
  const request = {
    datasets: DATASETS.map((each) => ({
      ...each,
      url: `http://127.0.0.1:${server.address().port}/${each.path}`,
    })),
    sourceDir: join(dir, 'geo'),
    spareDir: join(dir, 'spare'),
    onDownload:
      ({ path }) =>
      (received, total) => {
        progress.push([received, total]);
        if (site.breaksOff === `/${path}`) site.breakOff();
      },
  };
  return { site, progress, ...request, run: () => fetchSources(request) };
}

async function expectWhole(dir, csv = CSV) {
  expect((await readdir(dir)).sort()).toEqual(['small-areas', 'stations.geojson.gz', 'towns.csv.gz']);
  const paths = ['small-areas/13/13120.json.gz', 'towns.csv.gz', 'stations.geojson.gz'];
  expect(await Promise.all(paths.map((path) => readSourceText(dir, path)))).toEqual([
    'areas',
    csv,
    'stations',
  ]);
}

async function interrupted() {
  const context = await setUp();
  context.site.breaksOff = TOWNS;
  await expect(context.run()).rejects.toThrow('Could not download the town gazetteer');
  expect(await readdir(context.sourceDir)).not.toContain('towns.csv.gz');
  Object.assign(context.site, { breaksOff: undefined, requests: [] });
  return context;
}

it('downloads everything once, and later only what has gone missing', async () => {
  const { run, site, sourceDir } = await setUp();
  await expectWhole(await run());
  site.requests = [];
  await run();
  await rm(join(sourceDir, 'small-areas/13/13120.json.gz'));
  await expectWhole(await run());
  expect(site.requests).toEqual([['/small-areas', 0]]);
});

it('carries on where a download broke off, and counts progress from there', async () => {
  const { run, site, progress } = await interrupted();
  await expectWhole(await run());
  expect(site.requests[0]).toEqual([TOWNS, 1000]);
  expect(progress).toContainEqual([Buffer.byteLength(CSV), Buffer.byteLength(CSV)]);
});

it('starts again if the file has changed since', async () => {
  const { run, site } = await interrupted();
  const newer = CSV.replaceAll('13', '14');
  site.files[TOWNS] = Buffer.from(newer);
  site.etag = '"2"';
  await expectWhole(await run(), newer);
});

it('names the address and the status when a server refuses', async () => {
  const { run, site } = await setUp();
  delete site.files[TOWNS];
  await expect(run()).rejects.toThrow(/127\.0\.0\.1.*towns\.csv\.gz: the server answered 404/);
});

it.each(DATASETS)('keeps nothing of a web page sent in place of the $name', async ({ name, path }) => {
  const { run, site } = await setUp();
  const real = site.files[`/${path}`];
  site.files[`/${path}`] = Buffer.from('<html>Sign in to this network</html>');
  await expect(run()).rejects.toThrow(name);
  site.files[`/${path}`] = real;
  await expectWhole(await run());
});

it('completes the sources in the spare folder when their own takes no downloads', async () => {
  const { run, site, sourceDir, spareDir } = await setUp();
  await run();
  await rm(join(sourceDir, 'towns.csv.gz'));
  // A file in the way stops root too, which a read-only mode would not.
  await writeFile(join(sourceDir, '.downloads'), '');
  site.requests = [];
  expect(await run()).toBe(spareDir);
  await expectWhole(spareDir);
  expect(site.requests).toEqual([[TOWNS, 0]]);
});
