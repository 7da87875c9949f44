import { useLanguage } from '@/i18n/language';
import { describeGaps, gapsOf } from './gaps';
import { useMunicipalities } from './use-municipalities';
import type { SalesLoad } from './use-sales';

/** Names the municipalities and quarters that a load could not get. Empty when there are none. */
export function useMissingText({ loaded, failedCodes }: SalesLoad, maxNames?: number): string {
  const named = useMunicipalities(failedCodes);
  const failed = failedCodes.map((code, index) => ({
    place: named?.[index] ?? { name: code, romaji: null },
    periods: [],
  }));
  return describeGaps([...gapsOf(loaded, 'error'), ...failed], useLanguage(), maxNames);
}
