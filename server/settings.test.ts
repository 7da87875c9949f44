import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const KEY = { REINFOLIB_API_KEY: '0123456789abcdef' };

test('a key is enough, and blank settings take their defaults', () => {
  expect(readSettings({ REINFOLIB_API_KEY: ' abc\n', PORT: '', TRUST_PROXY: ' ' })).toMatchObject({
    upstream: { url: 'https://www.reinfolib.mlit.go.jp/ex-api/external', key: 'abc', origin: 'mlit' },
    port: 8787,
    host: '127.0.0.1',
    trustProxy: undefined,
  });
});

test('settings are read as they are commonly written', () => {
  const env = {
    REINFOLIB_URL: 'http://127.0.0.1:9/api/',
    PORT: '0',
    TRUST_PROXY: '::1, 10.0.0.0/8',
    RATE_LIMIT: '60',
  };
  expect(readSettings({ ...KEY, ...env })).toMatchObject({
    upstream: { url: 'http://127.0.0.1:9/api' },
    port: 0,
    trustProxy: '::1, 10.0.0.0/8',
    requestsPerMinute: 60,
  });
});

test.each([
  ['REINFOLIB_API_KEY', 'ａｂｃ'],
  ['REINFOLIB_URL', 'localhost:9'],
  ['REINFOLIB_URL', 'http://127.0.0.1:9/?year=2024'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['RATE_LIMIT', '0'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['OPERATOR_TOKEN', 'short'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...KEY, [name]: value })).toThrow(new RegExp(`^${name} m`));
});

test('every fault is reported at once, and no error holds the key', async () => {
  const key = KEY.REINFOLIB_API_KEY;
  const read = async () => readSettings({ ...KEY, PORT: key, REINFOLIB_URL: key, LOG_LEVEL: key });
  const error = await read().catch((thrown) => thrown);
  expect(error.message.split('\n')).toHaveLength(3);
  expect(inspect(error, { depth: null })).not.toContain(key);
});
