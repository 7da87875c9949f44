import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';
import { packBundle } from '@/domain/row-bundle';
import { encodeRows, wholeTable } from '@/domain/row-table';
import { at, inventRows } from './invented-rows';

type Answer = (response: ServerResponse, url: URL) => unknown;

/** A sound reply to a request for transactions. `statuses` names the quarters that have no rows. */
export function bundleFor({ pathname, searchParams }: URL, statuses = {}): string {
  const { origin, category, quarters } = Object.fromEntries(searchParams);
  const scope = { origin, category, municipalityCode: pathname.slice(-5) };
  const entries = quarters.split(',').map((key) => {
    const rows = wholeTable(encodeRows(inventRows(scope, at(key))));
    return [at(key), { status: statuses[key] ?? 'rows', rows }];
  });
  return JSON.stringify(packBundle(scope, new Map(entries)));
}

export const withRows: Answer = (response, url) => response.end(bundleFor(url));
export const withSilence: Answer = () => {};
export const withStatus =
  (status: number, body = '<html>From a gateway</html>'): Answer =>
  (response) =>
    response.writeHead(status).end(body);

/** A server in the proxy's place, for replies that the real one never gives. The last answer repeats. */
export async function startScriptedProxy(...answers: Answer[]) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    requests.push({ url, response, method: request.method, body: await text(request) });
    (answers[requests.length - 1] ?? answers.at(-1))(response, url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Timers of a second or more are listed, and go off only when a test fires them. Sockets keep real time. */
export function catchLongTimers() {
  const timers: { ms: number; fire: () => void }[] = [];
  const realSetTimeout = setTimeout;
  const spy = vi.spyOn(globalThis, 'setTimeout').mockImplementation((fire, ms = 0, ...rest) => {
    if (ms < 1000) return realSetTimeout(fire, ms, ...rest);
    timers.push({ ms, fire });
    return realSetTimeout(() => {});
  });
  onTestFinished(() => spy.mockRestore());
  return timers;
}
