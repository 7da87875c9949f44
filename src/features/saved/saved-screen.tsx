import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import type { Noted } from '@/data/user-data-types';
import type { Transaction } from '@/domain/transaction';
import { useServices } from '@/features/app-state/services';
import { useLive } from '@/features/app-state/use-user-data';
import { TransactionRow } from '@/features/detail/transaction-row';
import { useOpenTransaction } from '@/features/detail/use-transaction';
import { pageProps, Screen } from '@/features/shell/screen';
import { useMessages } from '@/i18n/language';
import { savedMessages } from '@/i18n/messages/saved';
import { EmptyState, Loading } from '@/ui/empty-state';
import { SavedCard } from './saved-card';

export function SavedScreen() {
  const t = useMessages(savedMessages);
  const entries = useLive(useServices().userData.savedTransactions);
  return (
    <Screen title={t.title}>
      <FlatList
        {...pageProps}
        data={entries}
        renderItem={({ item }) => <SavedTransaction entry={item} />}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={
          entries ? <EmptyState icon={Star} title={t.empty} help={t.emptyHelp} /> : <Loading />
        }
      />
    </Screen>
  );
}

const Gap = () => <View style={{ height: 12 }} />;

const SavedTransaction = memo(function SavedTransaction({ entry }: { entry: Noted<Transaction> }) {
  const open = useOpenTransaction();
  const { snapshot } = entry;
  return (
    <SavedCard list={useServices().userData.savedTransactions} entry={entry}>
      <TransactionRow
        sale={snapshot}
        place={snapshot.municipality + snapshot.district}
        onPress={() => open(snapshot)}
      />
    </SavedCard>
  );
});
