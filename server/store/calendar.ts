import { isStillFilling, quarterInJapan, quarterOf, type Quarter } from '@/domain/quarter';
import type { Timings } from '../timings';

/** No later quarter can have been published, so MLIT is not asked about one. */
export const lastEndedQuarter = (): Quarter => quarterInJapan(Date.now()) - 1;

/** The quarter that comes out around a given time: each appears 3–4 months after it ends. */
export const quarterDueAt = (time: number): Quarter => quarterInJapan(time) - 2;

export const wasFilling = (year: number, time: number): boolean =>
  isStillFilling(quarterOf(year, 4), quarterDueAt(time));

/** When a year's copy is due for a refresh, in epoch milliseconds. */
export function freshUntil(year: number, fetchedAt: number, timings: Timings): number {
  return fetchedAt + (wasFilling(year, fetchedAt) ? timings.fillingYearMs : timings.settledYearMs);
}
