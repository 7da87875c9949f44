import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { resultMessages } from '@/i18n/messages/results';
import type { SalesLoad } from './use-sales';

/** "3,203 transactions", marked if some are still coming or could not be had. */
export function useCountText(count: number, { isComplete, pendingCount }: SalesLoad): string {
  const t = useMessages(resultMessages);
  const counted = useMessages(commonMessages).transactions(count);
  if (isComplete) return counted;
  return pendingCount > 0 ? `${counted}…` : t.partial(counted);
}
