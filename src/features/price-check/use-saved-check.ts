import { useState } from 'react';
import type { PriceCheck } from '@/data/user-data-types';
import { useServices } from '@/features/app-state/services';
import { useLive } from '@/features/app-state/use-user-data';
import { useSaving } from '@/features/saved/use-saving';
import { checkId } from './check-link';
import type { CheckFormState } from './use-check-form';
import type { OutcomeState } from './use-outcome';

export type SavedCheck = ReturnType<typeof useSavedCheck>;

/**
 * A saved check is one question. Editing the form asks another, and leaves the saved one and its note
 * as they are until the person chooses to replace it.
 */
export function useSavedCheck({ draft, question, load: loadForm }: CheckFormState, state: OutcomeState) {
  const { outcome, isCurrent, lacksHistory, municipality, load } = state;
  const { priceChecks } = useServices().userData;
  const entries = useLive(priceChecks);
  const id = checkId(draft);
  const answer = isCurrent ? outcome?.answer : null;
  const snapshot: PriceCheck = {
    origin: load.meta?.origin ?? 'mlit',
    question: draft,
    municipality: municipality?.name ?? '',
    estimate:
      answer?.kind === 'estimate' ? { price: answer.priceYen, ...answer.range, asOf: answer.asOf } : null,
  };
  const saving = useSaving(priceChecks, id, snapshot);
  const entry = entries?.find((saved) => saved.id === id);
  const [editedId, setEditedId] = useState<string>();
  const edited = entry ? undefined : entries?.find((saved) => saved.id === editedId);

  return {
    saving,
    entry,
    /** The answer is as good as it will get for now. */
    canSave: !!question && (isCurrent || lacksHistory),
    /** For the saved check that the form has been edited away from. */
    edited: edited && {
      update: () => saving.replace(edited.id),
      revert: () => loadForm(edited.snapshot.question),
    },
    noteEdit: () => entry && setEditedId(entry.id),
    forgetEdit: () => setEditedId(undefined),
  };
}
