import type { Origin, RowScope } from './mlit-row';
import { quarterKey, type Quarter } from './quarter';

export const META_PATH = '/api/meta';

export interface MetaReply {
  origin: Origin;
  /** Tokyo's newest published quarter, as `2026Q1`. */
  newestQuarter: string;
}

/**
 * Answers with a `RowBundle` of up to 20 quarters. The origin is part of the address so that no
 * HTTP cache can mix origins; a proxy with another origin answers 409.
 */
export function transactionsPath(scope: RowScope, quarters: readonly Quarter[]): string {
  const keys = quarters.map(quarterKey).sort().join(',');
  return `/api/transactions/${scope.municipalityCode}?origin=${scope.origin}&category=${scope.category}&quarters=${keys}`;
}

export const ANALYTICS_EVENTS = [
  'search',
  'place-search',
  'filter',
  'colouring',
  'area',
  'detail',
  'save',
  'price-check',
  'ranking',
  'compare',
  'export',
] as const;
export type AnalyticsEvent = (typeof ANALYTICS_EVENTS)[number];

/** Takes a POST with no body: the name is all that is sent. */
export const eventPath = (event: AnalyticsEvent): string => `/api/events/${event}`;
