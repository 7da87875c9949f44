import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { Button } from './button';
import { Notice } from './notice';

interface ConfirmRowProps {
  question: string;
  onDelete: () => void;
  onCancel: () => void;
}

/** Asks before a deletion, right beneath what would go. */
export function ConfirmRow({ question, onDelete, onCancel }: ConfirmRowProps) {
  const common = useMessages(commonMessages);
  return (
    <Notice title={question}>
      <Button kind="quiet" label={common.cancel} onPress={onCancel} />
      <Button kind="danger" label={common.delete} onPress={onDelete} testID="confirm-delete" />
    </Notice>
  );
}
