import { Estimator } from '@/domain/estimate/estimator';
import type { PriceAnswer } from '@/domain/estimate/price-answer';
import { runInSlices } from '@/domain/estimate/steps';
import type { PriceQuestion } from '@/domain/price-question';
import type { Period } from '@/domain/quarter';
import { publishedPeriodOf } from '@/features/detail/published-period';
import { findDistrict } from '@/features/sales/find-district';
import type { MunicipalitySales } from '@/features/sales/municipality-sales';
import type { District, Geography } from '@/geography/types';

/** An answer with all that it was worked out from, so that it still reads true while the form moves on. */
export interface Outcome {
  question: PriceQuestion;
  history: MunicipalitySales;
  period: Period;
  district: District;
  /** `null` where neither the sales nor the geography know the district. */
  answer: PriceAnswer | null;
}

const estimators = new WeakMap<MunicipalitySales, Estimator>();

/** Works between frames, and rejects once `signal` is aborted. */
export async function answerQuestion(
  geography: Geography,
  history: MunicipalitySales,
  question: PriceQuestion,
  signal?: AbortSignal,
): Promise<Outcome> {
  const { sales, districtsByName } = history;
  const period = publishedPeriodOf(history);
  const district = await findDistrict(geography, history, question.district);
  const outcome = { question, history, period, district };
  if (district.placement === 'municipality' && !districtsByName.includes(district))
    return { ...outcome, answer: null };

  const estimator = estimators.get(history) ?? new Estimator(sales, districtsByName, period.to);
  estimators.set(history, estimator);
  return { ...outcome, answer: await runInSlices(estimator.estimate(question, district), signal) };
}
