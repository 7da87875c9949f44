import { expect, test } from 'vitest';
import { startScriptedProxy, withStatus } from '../../test/storage/scripted-proxy';
import { createHttpGeographyReader } from './http-geography-reader';
import { createProxyClient, ProxyError } from './proxy-client';

test.each([
  ['a rejected key', 'unauthorised', withStatus(401)],
  ['a sign-in page', 'bad-reply', withStatus(200)],
  ['null', 'bad-reply', withStatus(200, 'null')],
  ['an unknown origin', 'bad-reply', withStatus(200, '{"origin":"x","newestQuarter":"2026Q1"}')],
  ['an unreadable quarter', 'bad-reply', withStatus(200, '{"origin":"mlit","newestQuarter":5}')],
  ['a lost connection', 'offline', (response) => response.destroy()],
])('%s in place of the meta reply rejects as %s', async (_, reason, answer) => {
  const { url } = await startScriptedProxy(answer);
  await expect(createProxyClient(url).fetchMeta()).rejects.toEqual(new ProxyError(reason));
});

test('an event is its name alone, sent once, and its failure is not felt', async () => {
  const { url, requests } = await startScriptedProxy(withStatus(500));
  await createProxyClient(`${url}/`).sendEvent('search');
  expect(requests.map(({ method, url, body }) => [method, url.pathname + url.search, body])).toEqual([
    ['POST', '/api/events/search', ''],
  ]);
});

test('a geography file that comes back as HTML rejects', async () => {
  const { url } = await startScriptedProxy(withStatus(200));
  await expect(createHttpGeographyReader(url)('index.geodata')).rejects.toThrow(SyntaxError);
});
