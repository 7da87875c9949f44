import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import type { Named, NamedList } from '@/data/user-data-types';
import { useLive, useWrites } from '@/features/app-state/use-user-data';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { ConfirmRow } from '@/ui/confirm-row';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import { Touchable } from '@/ui/touchable';
import { NameForm } from './name-form';

interface NamedListSectionProps<T> {
  list: NamedList<T>;
  limit: number;
  words: { title: string; saveAs: string; full: (limit: number) => string };
  /** What saving would keep; `null` while the form has errors. */
  value: T | null;
  onLoad: (value: T) => void;
  onDeleted?: (entry: Named<T>) => void;
}

/** Presets or schemes: load one, delete one, or save the form under a name. */
export function NamedListSection<T>({
  list,
  limit,
  words,
  value,
  onLoad,
  onDeleted,
}: NamedListSectionProps<T>) {
  const entries = useLive(list) ?? [];
  const writes = useWrites();
  const [isNaming, setNaming] = useState(false);
  const isFull = entries.length >= limit;

  const remove = async (entry: Named<T>) => (await writes.watch(list.remove(entry.id))) && onDeleted?.(entry);
  const add = async (name: string) => value && setNaming(!(await writes.watch(list.add(name, value))));

  return (
    <Section title={words.title} help={isFull ? words.full(limit) : undefined}>
      <RowCard>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            name={entry.name}
            onLoad={() => onLoad(entry.value)}
            onDelete={() => remove(entry)}
          />
        ))}
      </RowCard>
      {isNaming ? (
        <NameForm canSave={value !== null && !isFull} onSave={add} onCancel={() => setNaming(false)} />
      ) : (
        <Button
          label={words.saveAs}
          disabled={value === null || isFull}
          onPress={() => setNaming(true)}
          testID="save-as"
        />
      )}
      <FieldError message={writes.error} />
    </Section>
  );
}

function EntryRow({ name, onLoad, onDelete }: { name: string; onLoad: () => void; onDelete: () => void }) {
  const common = useMessages(commonMessages);
  const [isAsking, setAsking] = useState(false);
  return (
    <View>
      <Row gap={0}>
        <Touchable onPress={onLoad} style={[rowStyles.row, layout.fill]} testID="named-entry">
          <Text tone="accent" style={layout.fill}>
            {name}
          </Text>
        </Touchable>
        <IconButton
          icon={Trash}
          tone="secondary"
          label={common.deleteNamed(name)}
          onPress={() => setAsking(true)}
        />
      </Row>
      {isAsking && (
        <ConfirmRow
          question={common.confirmDelete(name)}
          onDelete={onDelete}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}
