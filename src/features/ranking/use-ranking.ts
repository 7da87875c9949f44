import { useMemo } from 'react';
import { object, string, type InferType } from 'yup';
import type { Period } from '@/domain/quarter';
import { FEW_SALES } from '@/domain/statistics';
import { ORDERS, rank } from '@/domain/trends/ordering';
import { districtChange } from '@/features/charts/change';
import { useChangesKnown } from '@/features/charts/use-changes-known';
import { useColouring } from '@/features/colouring/use-colouring-store';
import { choiceField } from '@/features/forms/form-rules';
import { districtValue, type DistrictResult } from '@/features/sales/results';

export const RANK_KEYS = ['price', 'count', 'change'] as const;

export const RANKING_CHOICES = object({
  by: choiceField(RANK_KEYS).default('price'),
  order: choiceField(ORDERS).default('descending'),
  /** The code of one of the searched municipalities. Anything else means all of them. */
  within: string().default(''),
});
export type RankingChoices = InferType<typeof RANKING_CHOICES>;

export function useRanking(
  districts: DistrictResult[],
  { by, order }: RankingChoices,
  period: Period | null,
) {
  const { metric, statistic } = useColouring();
  const known = useChangesKnown(districts, by === 'change' ? period : null);
  return useMemo(() => {
    const valueOf: Record<typeof by, (result: DistrictResult) => number | null> = {
      price: (result) => districtValue(result, metric, statistic),
      count: ({ rows }) => rows.length,
      change: (result) => period && districtChange(result, period).percent,
    };
    return rank(known, valueOf[by], ({ rows }) => rows.length >= FEW_SALES, order);
  }, [known, by, order, metric, statistic, period]);
}
