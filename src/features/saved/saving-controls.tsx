import Star from 'lucide-react-native/icons/star';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { savedMessages } from '@/i18n/messages/saved';
import { ConfirmRow } from '@/ui/confirm-row';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import { PAGE_MARGIN } from '@/ui/theme';
import { MAX_NOTE_CHARACTERS, type Saving } from './use-saving';

export function StarButton({ saving, disabled }: { saving: Saving; disabled?: boolean }) {
  const { isSaved, save, unsave } = saving;
  const [t, common] = [useMessages(savedMessages), useMessages(commonMessages)];
  return (
    <IconButton
      testID="star"
      icon={Star}
      tone="accent"
      disabled={disabled}
      filled={isSaved}
      label={isSaved ? t.unsave : common.save}
      onPress={isSaved ? unsave : save}
    />
  );
}

interface NoteFieldProps {
  saving: Saving;
  autoFocus?: boolean;
  readOnly?: boolean;
}

export function NoteField({ saving, autoFocus, readOnly }: NoteFieldProps) {
  const [t, common] = [useMessages(savedMessages), useMessages(commonMessages)];
  const { note, setNote, charactersOver, isRead, isSaved } = saving;
  return (
    <TextField
      testID="note"
      multiline
      autoFocus={autoFocus}
      readOnly={readOnly || !isRead}
      label={common.note}
      placeholder={isSaved ? t.addNote : t.noteSaves}
      value={note}
      onChangeText={setNote}
      error={charactersOver > 0 ? t.noteTooLong(MAX_NOTE_CHARACTERS, charactersOver) : undefined}
    />
  );
}

/** A failed write, and the question before a note is deleted. `inset` is for use outside a `Page`. */
export function SavingNotices({ saving, inset }: { saving: Saving; inset?: boolean }) {
  const t = useMessages(savedMessages);
  if (!saving.error && !saving.isAsking) return null;
  return (
    <Column gap={8} style={inset && { paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 }}>
      {saving.error && <Notice tone="danger" title={saving.error} />}
      {saving.isAsking && (
        <ConfirmRow
          question={t.confirmUnsave}
          onDelete={saving.confirmUnsave}
          onCancel={saving.cancelUnsave}
        />
      )}
    </Column>
  );
}
