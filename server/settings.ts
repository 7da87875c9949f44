import { resolve } from 'node:path';
import { compile } from '@fastify/proxy-addr';
import { number, object, string, type ValidationError } from 'yup';
import type { Upstream } from './context';

const MLIT_URL = 'https://www.reinfolib.mlit.go.jp/ex-api/external';
const LOG_LEVELS = ['info', 'warn', 'error', 'silent'];

function isBaseAddress(text: string): boolean {
  if (!URL.canParse(text) || /[?#]/.test(text)) return false;
  const { protocol, username, password } = new URL(text);
  return ['http:', 'https:'].includes(protocol) && !username && !password;
}

function isAddressList(text: string | undefined): boolean {
  try {
    compile(text?.split(',').map((part) => part.trim()) ?? []);
    // A lone number is a valid address, but whoever writes one means a count of hops.
    return !/^\d+$/.test(text ?? '');
  } catch {
    return false;
  }
}

function wholeNumber(min: number, max: number) {
  const message = `\${path} must be a whole number from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

// No message quotes a value: the key may have been put in the wrong setting.
const schema = object({
  REINFOLIB_API_KEY: string()
    .required('${path} is not set. Keys are free: apply at https://www.reinfolib.mlit.go.jp/')
    .matches(/^[!-~]+$/, '${path} may hold only ASCII letters, digits and signs, with no spaces.'),
  REINFOLIB_URL: string()
    .default(MLIT_URL)
    .test('address', '${path} must be an http or https address with no query or password.', isBaseAddress),
  PORT: wholeNumber(0, 65_535).default(8787),
  HOST: string().default('127.0.0.1'),
  CACHE_DIR: string().default('.cache/proxy'),
  TRUST_PROXY: string().test(
    'addresses',
    '${path} must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
    isAddressList,
  ),
  RATE_LIMIT: wholeNumber(1, 1e9),
  OPERATOR_TOKEN: string().matches(
    /^[!-~]{16,}$/,
    '${path} must be 16 or more ASCII characters, with no spaces.',
  ),
  LOG_LEVEL: string().default('info').oneOf(LOG_LEVELS, '${path} must be one of ${values}.'),
});

function validate(env: Record<string, string | undefined>) {
  // A blank setting counts as one that is not set.
  const given = Object.keys(schema.fields).map((name) => [name, env[name]?.trim() || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    // eslint-disable-next-line preserve-caught-error -- The cause holds every value, and so the key.
    throw new Error((error as ValidationError).errors.join('\n'));
  }
}

/** Throws an error that names every setting at fault. */
export function readSettings(env: Record<string, string | undefined>) {
  const settings = validate(env);
  const upstream: Upstream = {
    url: settings.REINFOLIB_URL.replace(/\/+$/, ''),
    key: settings.REINFOLIB_API_KEY,
    origin: 'mlit',
  };
  return {
    upstream,
    port: settings.PORT,
    host: settings.HOST,
    cacheDir: resolve(settings.CACHE_DIR),
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: settings.RATE_LIMIT,
    operatorToken: settings.OPERATOR_TOKEN,
    logLevel: settings.LOG_LEVEL,
  };
}
