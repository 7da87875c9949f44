import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import type { Order } from '@/domain/trends/ordering';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { Button } from '@/ui/button';

interface OrderButtonProps {
  order: Order;
  labels: Record<Order, string>;
  onChange: (order: Order) => void;
}

/** Says which way a list runs, and turns it round. */
export function OrderButton({ order, labels, onChange }: OrderButtonProps) {
  const isDescending = order === 'descending';
  return (
    <Button
      testID="reverse-order"
      kind="plain"
      icon={isDescending ? ArrowDownWideNarrow : ArrowUpNarrowWide}
      label={labels[order]}
      aria-label={useMessages(areaMessages).reverse(labels[order])}
      onPress={() => onChange(isDescending ? 'ascending' : 'descending')}
    />
  );
}
