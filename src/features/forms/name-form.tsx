import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { inputErrorMessages } from '@/i18n/messages/input-errors';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { typeScale } from '@/ui/theme';
import { nameField, readForm } from './form-rules';

interface NameFormProps {
  canSave: boolean;
  onSave: (name: string) => Promise<unknown>;
  onCancel: () => void;
}

/** One row, so that its buttons are in sight whenever its field is. */
export function NameForm({ canSave, onSave, onCancel }: NameFormProps) {
  const [common, errorText] = [useMessages(commonMessages), useMessages(inputErrorMessages)];
  const [text, setText] = useState('');
  const [isSaving, setSaving] = useState(false);
  const { value: name, errors } = readForm(nameField, text);
  const isReady = canSave && name !== null && !isSaving;

  async function save() {
    if (!isReady) return;
    setSaving(true);
    await onSave(name);
    setSaving(false);
  }

  return (
    <Row align="flex-start">
      <Column fill>
        <TextField
          testID="name"
          label={common.name}
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={save}
          error={text && errors[''] && errorText[errors['']]}
        />
      </Column>
      <Row gap={0} style={{ paddingTop: typeScale.caption.lineHeight + 5 }}>
        <Button label={common.save} disabled={!isReady} onPress={save} testID="save-name" />
        <IconButton icon={X} tone="secondary" label={common.cancel} onPress={onCancel} />
      </Row>
    </Row>
  );
}
