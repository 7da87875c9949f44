import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { SectionList, View } from 'react-native';
import type { Noted, PriceCheck } from '@/data/user-data-types';
import type { Transaction } from '@/domain/transaction';
import { useServices } from '@/features/app-state/services';
import { useLive } from '@/features/app-state/use-user-data';
import { TransactionRow } from '@/features/detail/transaction-row';
import { usePlaceName } from '@/features/detail/use-place-name';
import { useOpenTransaction } from '@/features/detail/use-transaction';
import { ExportSavedButton } from '@/features/export/export-saved-button';
import { CheckRow } from '@/features/price-check/check-row';
import { pageProps, Screen } from '@/features/shell/screen';
import { useMessages } from '@/i18n/language';
import { savedMessages } from '@/i18n/messages/saved';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SavedCard } from './saved-card';

type Entry = Noted<PriceCheck> | Noted<Transaction>;

const isCheck = (entry: Entry): entry is Noted<PriceCheck> => 'question' in entry.snapshot;

export function SavedScreen() {
  const t = useMessages(savedMessages);
  const { priceChecks, savedTransactions } = useServices().userData;
  const [checks, transactions] = [useLive(priceChecks), useLive(savedTransactions)];
  const sections: { key: 'priceChecks' | 'transactions'; data: Entry[] }[] = [
    { key: 'priceChecks', data: checks ?? [] },
    { key: 'transactions', data: transactions ?? [] },
  ];
  const isUnreadable = priceChecks.isUnreadable() || savedTransactions.isUnreadable();
  const empty =
    checks && transactions ? <EmptyState icon={Star} title={t.empty} help={t.emptyHelp} /> : <Loading />;
  return (
    <Screen title={t.title} actions={<ExportSavedButton entries={transactions ?? []} />}>
      <SectionList
        {...pageProps}
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={2} variant="heading" style={{ paddingBottom: 6 }}>
            {t[section.key]}
          </Text>
        )}
        renderSectionFooter={() => <View style={{ height: 20 }} />}
        renderItem={({ item }) => <SavedEntry entry={item} />}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={isUnreadable ? <Notice tone="danger" title={t.unreadable} /> : undefined}
        ListEmptyComponent={isUnreadable ? undefined : empty}
      />
    </Screen>
  );
}

const Gap = () => <View style={{ height: 12 }} />;

const SavedEntry = memo(function SavedEntry({ entry }: { entry: Entry }) {
  const { priceChecks, savedTransactions } = useServices().userData;
  return isCheck(entry) ? (
    <SavedCard list={priceChecks} entry={entry}>
      <CheckRow check={entry.snapshot} />
    </SavedCard>
  ) : (
    <SavedCard list={savedTransactions} entry={entry}>
      <SnapshotRow sale={entry.snapshot} />
    </SavedCard>
  );
});

function SnapshotRow({ sale }: { sale: Transaction }) {
  const open = useOpenTransaction();
  const { municipality, district } = usePlaceName(sale);
  return <TransactionRow sale={sale} place={`${municipality} · ${district}`} onPress={() => open(sale)} />;
}
