import type { KnownPropertyType } from '@/domain/transaction';
import { useMessages } from '@/i18n/language';
import { questionMessages } from '@/i18n/messages/price-check';

/** As listings of that type name them. */
export function useFieldNames(type: KnownPropertyType) {
  const { fields, flatArea } = useMessages(questionMessages);
  return type === 'condominium' ? { ...fields, floorAreaSqm: flatArea } : fields;
}
