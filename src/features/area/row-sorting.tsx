import { useMemo, type ReactNode } from 'react';
import { columnOf } from '@/domain/sales-columns';
import { sortedBy, type Order } from '@/domain/trends/ordering';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { OrderButton } from './order-button';
import type { Area } from './use-area';

const COLUMNS = {
  date: 'quarter',
  price: 'priceYen',
  unitPrice: 'pricePerTsuboYen',
  area: 'areaSqm',
  age: 'ageYears',
} as const;

type RowSort = keyof typeof COLUMNS;
export const ROW_SORTS = Object.keys(COLUMNS) as RowSort[];

export function useSortedRows(area: Area | undefined, sort: RowSort, order: Order): number[] {
  return useMemo(() => {
    if (!area) return [];
    const column = columnOf(area.sales, COLUMNS[sort]);
    return sortedBy(area.rows, (row) => column[row]!, order);
  }, [area, sort, order]);
}

interface RowSortingProps {
  sort: RowSort;
  order: Order;
  onChange: (change: { sort?: RowSort; order: Order }) => void;
  /** Icon buttons that act on the rows. */
  children: ReactNode;
}

/** The heading of an Area list's rows. */
export function RowSorting({ sort, order, onChange, children }: RowSortingProps) {
  const t = useMessages(areaMessages);
  return (
    <Column>
      <Row wrap gap={0} style={{ marginRight: -10 }}>
        <Text role="heading" aria-level={2} variant="heading" style={{ flexGrow: 1 }}>
          {t.transactions}
        </Text>
        <OrderButton order={order} labels={t.orders[sort]} onChange={(next) => onChange({ order: next })} />
        {children}
      </Row>
      <Segmented
        label={t.sortBy}
        options={ROW_SORTS}
        labelOf={(key) => t.sorts[key]}
        value={sort}
        onChange={(next) => onChange({ sort: next, order: next === 'age' ? 'ascending' : 'descending' })}
      />
    </Column>
  );
}
