import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Noted, NotedList } from '@/data/user-data-types';
import type { Origin } from '@/domain/mlit-row';
import { SampleBadge } from '@/features/shell/sample-badge';
import { useMeta } from '@/features/app-state/use-meta';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { savedMessages } from '@/i18n/messages/saved';
import { CARD_PADDING, RowCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Column, layout, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { NoteField, SavingNotices } from './saving-controls';
import { useSaving } from './use-saving';

interface SavedCardProps<T> {
  list: NotedList<T>;
  entry: Noted<T>;
  /** The row that shows and opens what was saved. */
  children: ReactNode;
}

export function SavedCard<T extends { origin: Origin }>({ list, entry, children }: SavedCardProps<T>) {
  const [t, common] = [useMessages(savedMessages), useMessages(commonMessages)];
  const saving = useSaving(list, entry.id, entry.snapshot);
  const [isEditing, setEditing] = useState(false);
  const isAmongReal = useMeta().meta?.origin !== 'sample' && entry.snapshot.origin === 'sample';
  return (
    <RowCard>
      {isAmongReal && (
        <Row style={rowStyles.row}>
          <SampleBadge origin="sample" />
        </Row>
      )}
      {children}
      <Row gap={0} align="flex-start">
        {isEditing ? (
          <Column fill style={{ padding: CARD_PADDING, paddingRight: 0 }}>
            <NoteField saving={saving} autoFocus />
          </Column>
        ) : (
          <Touchable
            testID="edit-note"
            aria-label={saving.note ? t.editNote(saving.note) : t.addNote}
            onPress={() => setEditing(true)}
            style={[rowStyles.row, layout.fill]}
          >
            <Icon glyph={Pencil} tone="secondary" size={14} />
            <Text variant="detail" tone={saving.note ? 'text' : 'secondary'} style={layout.fill}>
              {saving.note || t.addNote}
            </Text>
          </Touchable>
        )}
        <IconButton
          testID="delete-saved"
          icon={Trash}
          tone="secondary"
          label={common.delete}
          onPress={saving.unsave}
        />
      </Row>
      {(saving.isAsking || !!saving.error) && <SavingNotices saving={saving} />}
    </RowCard>
  );
}
