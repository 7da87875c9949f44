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
  const isComplete = missingFrom(draft).length === 0 && Object.keys(errors).length === 0;

  /** `null` from when the form is complete until the first pause after that. */
  const [errorsAtPause, setErrorsAtPause] = useState<FormErrors | null>({});
  if (isComplete && errorsAtPause) setErrorsAtPause(null);
  useEffect(() => {
    if (isComplete) return;
    const pause = setTimeout(() => setErrorsAtPause(errors), TYPING_PAUSE_MS);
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
    errors: Object.fromEntries(
      Object.entries(errors).filter(([name]) => errorsAtPause?.[name]),
    ) as FormErrors,
    isRetyping: !isComplete && !errorsAtPause,
    onChange: (change: Partial<CheckForm>) => setForm((before) => ({ ...before, ...change })),
    load,
  };
}
