import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { PriceQuestion } from '@/domain/price-question';
import { defineStore } from '@/features/app-state/define-store';
import { useSetting } from '@/features/app-state/use-user-data';
import type { FormErrors } from '@/features/forms/form-rules';
import { useLink } from '@/features/links/use-link';
import { BLANK_QUESTION, missingFrom, readDraft, toCheckForm, type CheckForm } from './check-form';
import { checkLink } from './check-link';

/** Long enough that `20`, on the way to `2005`, is not called a mistake. */
const TYPING_PAUSE_MS = 1000;

/** Someone who closes the check to look at the map finds it as they left it. */
const useLastDraft = defineStore<{ draft: PriceQuestion; keep: (draft: PriceQuestion) => void }>(
  () => (set) => ({
    draft: BLANK_QUESTION,
    keep: (draft) => set({ draft }),
  }),
);

export type CheckFormState = ReturnType<typeof useCheckForm>;

export function useCheckForm() {
  const last = useLastDraft((state) => state);
  // Held, so that a change of the setting in another tab gives typed areas no new meaning.
  const [unit] = useState(useSetting('areaUnit'));
  const [form, setForm] = useState(() => toCheckForm(last.draft, unit));
  const { draft, errors } = useMemo(() => readDraft(form, unit), [form, unit]);
  // A half-typed asking price, such as 1億2, is no reason to take the estimate away.
  const isComplete =
    missingFrom(draft).length === 0 && Object.keys(errors).every((name) => name === 'askingPriceYen');

  const [errorsAtPause, setErrorsAtPause] = useState<FormErrors>({});
  /** At any time since the last pause. */
  const [wasComplete, setWasComplete] = useState(false);
  if (isComplete && !wasComplete) setWasComplete(true);
  useEffect(() => {
    const pause = setTimeout(() => {
      setErrorsAtPause(errors);
      setWasComplete(isComplete);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [isComplete, errors]);

  const load = (question: PriceQuestion) => setForm(toCheckForm(question, unit));
  useLink(checkLink(draft, load));
  const keepDraft = useEffectEvent(() => last.keep(draft));
  useEffect(() => () => keepDraft(), []);

  return {
    form,
    unit,
    draft,
    question: isComplete ? draft : null,
    /** Those that have outlasted a pause. */
    errors: Object.fromEntries(Object.entries(errors).filter(([name]) => errorsAtPause[name])) as FormErrors,
    isRetyping: !isComplete && wasComplete,
    onChange: (change: Partial<CheckForm>) => setForm((before) => ({ ...before, ...change })),
    load,
  };
}
