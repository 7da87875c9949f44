import type { Period } from '@/domain/quarter';
import type { MunicipalitySales } from '@/features/sales/municipality-sales';

/** The period that was loaded, up to its last published quarter: a prefecture can lag behind Tokyo. */
export function publishedPeriodOf({ quarters }: MunicipalitySales): Period {
  const last = quarters.filter(({ state }) => state !== 'unpublished').at(-1) ?? quarters.at(-1)!;
  return { from: quarters[0]!.quarter, to: last.quarter };
}
