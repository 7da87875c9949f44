import { ORIGINS, PRICE_CATEGORIES } from '@/domain/mlit-row';
import { MAX_PERIOD_QUARTERS, parseQuarterKey, type Quarter } from '@/domain/quarter';
import type { Context } from '../context';
import { ProxyError } from '../proxy-error';
import type { QuartersQuery } from '../store/read-quarters';

function readChoice<T extends string>(name: string, value: unknown, choices: readonly T[]): T {
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw new ProxyError('bad-request', `"${name}" must be one of ${choices.join(', ')}.`);
  return choice;
}

function readQuarterList(value: unknown): Quarter[] {
  const quarters = (typeof value === 'string' ? value : '').split(',').map(parseQuarterKey);
  if (quarters.length > MAX_PERIOD_QUARTERS) {
    throw new ProxyError('bad-request', `Ask for at most ${MAX_PERIOD_QUARTERS} quarters at a time.`);
  }
  if (!quarters.every((quarter) => quarter !== null)) {
    throw new ProxyError('bad-request', '"quarters" must be a list like 2025Q4,2026Q1.');
  }
  return [...new Set(quarters)].sort((a, b) => a - b);
}

/** Checks a request for transactions. Throws a `ProxyError` that names the fault. */
export function readQuery(
  { municipalityCodes, upstream }: Context,
  municipalityCode: string,
  query: Record<string, unknown>,
): QuartersQuery {
  const origin = readChoice('origin', query.origin, ORIGINS);
  const category = readChoice('category', query.category, PRICE_CATEGORIES);
  const quarters = readQuarterList(query.quarters);
  if (origin !== upstream.origin) {
    throw new ProxyError('origin-changed', `This server's origin is ${upstream.origin}, not ${origin}.`);
  }
  if (!municipalityCodes.has(municipalityCode)) {
    throw new ProxyError(
      'unknown-municipality',
      'No municipality has that code. A city with wards is asked for ward by ward.',
    );
  }
  return { scope: { origin, category, municipalityCode }, quarters };
}
