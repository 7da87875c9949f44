import { memo } from 'react';
import type { SaleFacts } from '@/domain/normalise';
import type { Sales } from '@/domain/sales';
import { useSetting } from '@/features/app-state/use-user-data';
import type { District } from '@/geography/types';
import { useLanguage, useMessages } from '@/i18n/language';
import { termMessages } from '@/i18n/messages/terms';
import { placeName } from '@/i18n/place-name';
import { describeSale } from './describe-sale';
import { SummaryRow } from './summary-row';
import { useOpenTransaction } from './use-transaction';

interface TransactionRowProps {
  sale: SaleFacts;
  /** Where it is, for a list that spans places. */
  place?: string;
  onPress: () => void;
}

export function TransactionRow({ sale, place, onPress }: TransactionRowProps) {
  const { typeShort } = useMessages(termMessages);
  const text = describeSale(sale, useLanguage(), useSetting('areaUnit'));
  return (
    <SummaryRow
      testID="transaction-row"
      text={{ ...text, aside: text.shortUnitPrice }}
      kind={sale.unread.Type ?? typeShort[sale.type]}
      place={place}
      onPress={onPress}
    />
  );
}

interface SaleRowProps {
  sales: Sales;
  row: number;
  /** In a list that spans districts: the district of each of the sales' names. */
  districtsByName?: readonly District[];
}

/** A row of a `Sales` that opens its detail. */
export const SaleRow = memo(function SaleRow({ sales, row, districtsByName }: SaleRowProps) {
  const open = useOpenTransaction();
  const language = useLanguage();
  const district = districtsByName?.[sales.codes('DistrictName')[row]!];
  return (
    <TransactionRow
      sale={sales.factsAt(row)}
      place={district && placeName(district, language)}
      onPress={() => open(sales.transactionAt(row))}
    />
  );
});
