import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

export const GZIPPED_JSON = { 'content-type': 'application/json', 'content-encoding': 'gzip' };

/** Answers in place of the stand-in. `body` is the JSON that it would have sent. */
export type Fault = (response: ServerResponse, body: string) => void;

export const replyWith =
  (status: number, json: unknown, headers: Record<string, string> = {}): Fault =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(json));

/** Ways in which MLIT fails. The bodies of its 401 and 429 are unconfirmed, so these are made up. */
export const FAULTS = {
  'key-rejected': replyWith(401, { message: 'The subscription key is not valid.' }),
  'rate-limited': replyWith(429, { message: 'Too many calls.' }),
  'server-error': replyWith(500, { message: 'Internal server error.' }),
  'bad-request': replyWith(400, { message: { year: '不正な値です。' } }),
  'wrong-path': replyWith(404, { message: 'Resource not found.' }),
  maintenance: (response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<html><h1>メンテナンス中</h1></html>'),
  'cut-off': (response, body) => {
    const bytes = gzipSync(body);
    response.writeHead(200, GZIPPED_JSON);
    response.write(bytes.subarray(0, bytes.length >> 1), () => response.destroy());
  },
  'hang-up': (response) => response.destroy(),
  silence: () => {},
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;
