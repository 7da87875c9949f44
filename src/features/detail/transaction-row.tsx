import { memo } from 'react';
import type { SaleFacts } from '@/domain/normalise';
import { foldWidth } from '@/domain/read-field';
import type { Sales } from '@/domain/sales';
import { useSetting } from '@/features/app-state/use-user-data';
import { useLanguage, useMessages } from '@/i18n/language';
import { detailMessages } from '@/i18n/messages/detail';
import { termMessages } from '@/i18n/messages/terms';
import { Column, layout, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { describeSale } from './describe-sale';
import { useOpenTransaction } from './use-transaction';

interface TransactionRowProps {
  sale: SaleFacts;
  /** Where it is, for a list that spans places. */
  place?: string;
  onPress: () => void;
}

export function TransactionRow({ sale, place, onPress }: TransactionRowProps) {
  const t = useMessages(detailMessages);
  const { typeShort } = useMessages(termMessages);
  const text = describeSale(sale, useLanguage(), useSetting('areaUnit'));
  const size =
    text.landArea && text.floorArea
      ? t.bothAreas(text.landArea, text.floorArea)
      : (text.landArea ?? text.floorArea);
  const line = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');
  const facts = line(
    size,
    text.floorPlan && foldWidth(text.floorPlan),
    text.buildingYear && t.built(text.buildingYear),
  );
  return (
    <Touchable testID="transaction-row" onPress={onPress} style={rowStyles.row}>
      <Column fill gap={1}>
        <Row wrap gap={0} style={spread}>
          <Text variant="heading">{text.price}</Text>
          <Text variant="detail">{text.shortUnitPrice}</Text>
        </Row>
        {!!facts && <Text variant="detail">{facts}</Text>}
        <Row>
          <Text variant="caption" tone="secondary" style={layout.fill}>
            {line(sale.unread.Type ?? typeShort[sale.type], place)}
          </Text>
          <Text variant="caption" tone="secondary">
            {text.period}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const spread = { justifyContent: 'space-between', columnGap: 8 } as const;

interface SaleRowProps {
  sales: Sales;
  row: number;
  showsDistrict?: boolean;
}

/** A row of a `Sales` that opens its detail. */
export const SaleRow = memo(function SaleRow({ sales, row, showsDistrict }: SaleRowProps) {
  const open = useOpenTransaction();
  const sale = sales.factsAt(row);
  return (
    <TransactionRow
      sale={sale}
      place={showsDistrict ? sale.district : undefined}
      onPress={() => open(sales.transactionAt(row))}
    />
  );
});
