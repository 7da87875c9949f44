import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { HISTORY_QUARTERS } from '@/domain/estimate/estimator';
import type { PriceAnswer } from '@/domain/estimate/price-answer';
import { periodEnding } from '@/domain/quarter';
import { useServices } from '@/features/app-state/services';
import { useMeta } from '@/features/app-state/use-meta';
import { useMunicipalities } from '@/features/sales/use-municipalities';
import { useSales } from '@/features/sales/use-sales';
import { answerQuestion } from './answer-question';
import type { CheckFormState } from './use-check-form';

const hangsOnHistory = (answer: PriceAnswer | null | undefined) =>
  !answer || (answer.kind === 'refusal' && answer.reason.cause !== 'unpricedType');

export type OutcomeState = ReturnType<typeof useOutcome>;

/** Fetches the history as soon as the place is known, and answers as soon as the question is whole. */
export function useOutcome({ draft, question: asked, isRetyping }: CheckFormState) {
  const { geography } = useServices();
  const { meta } = useMeta();
  const code = draft.municipalityCode;
  const municipality = useMunicipalities(code ? [code] : [])?.[0];
  const period = meta && periodEnding(meta.newestQuarter, HISTORY_QUARTERS);
  const load = useSales(code && municipality !== null ? [code] : [], { category: '01', period });
  const [history] = load.loaded;
  // The asking price has no bearing on the estimate, so typing it starts no work.
  const question = asked && { ...asked, askingPriceYen: null };

  const { data, isPlaceholderData, isError, refetch } = useQuery({
    queryKey: ['price-check', question, history?.sales.scope, history?.quarters, history?.sales.rowCount],
    queryFn:
      question && history ? ({ signal }) => answerQuestion(geography, history, question, signal) : skipToken,
    placeholderData: keepPreviousData,
  });

  const isAboutDraft = data?.question.municipalityCode === code && data.question.type === draft.type;
  const outcome = isAboutDraft && (question || isRetyping) ? data : undefined;
  const isCurrent = !!data && !isPlaceholderData;
  const isSettled = history ? !!outcome : load.failedCodes.length > 0;
  return {
    load,
    /** `null` if there is none with the draft's code. */
    municipality,
    /** The last one stays while the next is worked out, and while a field is being retyped. */
    outcome,
    isCurrent,
    /** There is no estimate, and the sales that could not be loaded may be why. */
    lacksHistory: isSettled && !load.isComplete && hangsOnHistory(outcome?.answer),
    retry: isError ? () => void refetch() : undefined,
  };
}
