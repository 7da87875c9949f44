import { yearOf, type Period } from '@/domain/quarter';
import type { Metric } from '@/domain/statistics';
import type { Interval } from '@/domain/trends/periods';
import type { SaleSet } from '@/domain/trends/sale-set';
import { trendOf, type TrendPoint } from '@/domain/trends/trend';
import type { MunicipalitySales } from '@/features/sales/municipality-sales';
import type { Format } from '@/i18n/format';

/** The sales, all of one property type, behind one line of a chart. */
export interface Subject extends SaleSet, Pick<MunicipalitySales, 'quarters'> {
  label: string;
}

export interface Series {
  label: string;
  points: TrendPoint[];
}

/** All that a trend's chart, its table and its description show. */
export interface Trends {
  interval: Interval;
  steps: Period[];
  /** The position of the first step that is still filling, or the number of steps if none is. */
  fillingFrom: number;
  series: Series[];
  /** What a single series is set against. */
  reference?: Series;
}

export function seriesOf(subject: Subject, metric: Metric, steps: Period[]): Series {
  const missing = subject.quarters
    .filter(({ state }) => state === 'error' || state === 'unpublished')
    .map(({ quarter }) => quarter);
  return { label: subject.label, points: trendOf(subject, metric, steps, missing) };
}

export const stepName = ({ from }: Period, interval: Interval, format: Format): string =>
  interval === 'year' ? String(yearOf(from)) : format.quarter(from);
