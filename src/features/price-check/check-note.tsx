import { NoteField } from '@/features/saved/saving-controls';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { answerMessages } from '@/i18n/messages/price-check';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { OutcomeState } from './use-outcome';
import type { SavedCheck } from './use-saved-check';

/** The note, and how the check differs from what was saved. */
export function CheckNote({ saved, state }: { saved: SavedCheck; state: OutcomeState }) {
  const [t, format] = [useMessages(answerMessages), useFormat()];
  const { saving, entry, edited, canSave } = saved;
  const [then, now] = [entry?.snapshot.estimate, state.isCurrent && state.outcome?.answer];
  const hasMoved =
    entry &&
    then &&
    now &&
    entry.snapshot.origin === state.load.meta?.origin &&
    (now.kind !== 'estimate' || now.priceYen !== then.price);
  return (
    <>
      {edited && (
        <Notice title={t.edited} detail={t.editedHelp}>
          <Button label={t.update} disabled={!canSave} onPress={edited.update} />
          <Button kind="quiet" label={t.revert} onPress={edited.revert} />
        </Notice>
      )}
      {hasMoved && !state.lacksHistory && (
        <Notice title={t.whenSaved(format.date(entry.savedAt), format.yenShort(then.price))} />
      )}
      {(entry || canSave || state.outcome) && <NoteField saving={saving} readOnly={!entry && !canSave} />}
    </>
  );
}
