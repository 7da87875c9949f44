import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { Transaction } from '@/domain/transaction';
import { useServices } from '@/features/app-state/services';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { useSetting } from '@/features/app-state/use-user-data';
import { LoadNotice } from '@/features/sales/load-notice';
import { NoteField, StarButton, SavingNotices } from '@/features/saved/saving-controls';
import { useSaving } from '@/features/saved/use-saving';
import { SourceCredit } from '@/features/settings/credits';
import { ShareButton } from '@/features/share/share-button';
import { returnToMap } from '@/features/shell/navigation';
import { Page, Screen } from '@/features/shell/screen';
import { NO_VALUE } from '@/i18n/format';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { Button } from '@/ui/button';
import { Card, RowCard } from '@/ui/card';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Figure } from '@/ui/figure';
import { Row } from '@/ui/layout';
import { FactRow } from '@/ui/list-row';
import { Fold, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { describeSale, type SaleField } from './describe-sale';
import { SimilarSales } from './similar-sales';
import { usePlaceName } from './use-place-name';
import { transactionHref, useTransaction } from './use-transaction';

const SECTIONS: [keyof typeof detailMessages.en.sections, SaleField[]][] = [
  ['building', ['floorArea', 'floorPlan', 'buildingYear', 'age', 'structure', 'renovated', 'use', 'purpose']],
  ['land', ['landArea', 'landShape', 'frontage', 'region']],
  ['road', ['roadDirection', 'roadClass', 'roadWidth']],
  ['planning', ['zone', 'coverageRatio', 'floorAreaRatio']],
  ['sale', ['type', 'period', 'circumstances', 'category']],
  ['place', ['prefecture', 'municipality', 'municipalityCode', 'district']],
];

export function DetailScreen() {
  const [t, common] = [useMessages(detailMessages), useMessages(commonMessages)];
  const { transaction, load, isPending } = useTransaction(useLocalSearchParams<{ id: string }>().id);
  useEventOnOpen('detail');
  if (transaction) return <Detail key={transaction.id} transaction={transaction} />;
  return (
    <Screen title={t.title}>
      <Page>
        <LoadNotice load={load} />
        {isPending && <Loading />}
        {!isPending && load.isComplete && (
          <EmptyState icon={SearchX} title={t.notFound} help={t.notFoundHelp}>
            <Button label={common.toMap} onPress={returnToMap} />
          </EmptyState>
        )}
      </Page>
    </Screen>
  );
}

function Detail({ transaction }: { transaction: Transaction }) {
  const t = useMessages(detailMessages);
  const text = describeSale(transaction, useLanguage(), useSetting('areaUnit'));
  const saving = useSaving(useServices().userData.savedTransactions, transaction.id, transaction);
  const place = usePlaceName(transaction);
  const isBlank = ([, fields]: (typeof SECTIONS)[number]) => fields.every((field) => text[field] === null);
  const sections = [...SECTIONS.filter((section) => !isBlank(section)), ...SECTIONS.filter(isBlank)];

  return (
    <Screen
      title={place.district}
      subtitle={place.municipality}
      origin={transaction.origin}
      actions={
        <>
          <StarButton saving={saving} />
          <ShareButton title={`${place.district} ${text.price}`} href={transactionHref(transaction.id)} />
        </>
      }
    >
      <SavingNotices saving={saving} inset />
      <Page>
        <Card>
          <Figure large label={`${text.type} · ${text.period}`} value={text.price} testID="detail-price" />
          <Row wrap style={{ columnGap: 32 }}>
            {(['pricePerSqm', 'pricePerTsubo'] as const).map((field) => (
              <Figure
                key={field}
                label={t.fields[field]}
                value={text[field] ?? NO_VALUE}
                testID={`detail-${field}`}
              />
            ))}
          </Row>
          {text.circumstances && (
            <Text variant="label" tone="caution">
              {text.circumstances}
            </Text>
          )}
        </Card>
        <NoteField saving={saving} />
        <Fold label={t.similarSales}>
          <SimilarSales transaction={transaction} />
        </Fold>
        {sections.map(([section, fields]) => (
          <Section key={section} title={t.sections[section]}>
            <RowCard>
              {fields.map((field) => (
                <FactRow
                  key={field}
                  label={t.fields[field]}
                  value={text[field] ?? NO_VALUE}
                  testID={`detail-${field}`}
                />
              ))}
            </RowCard>
          </Section>
        ))}
        <SourceCredit origin={transaction.origin} />
      </Page>
    </Screen>
  );
}
