import { useMessages } from '@/i18n/language';
import { filterMessages } from '@/i18n/messages/filter';
import { Chip } from '@/ui/chips';
import { useFilterStore } from './use-filter-store';

/** Metres: the legal minimum for building, and the width at which cars pass with ease. */
const COMMON_WIDTHS = [4, 6];

/** A short cut to the filter's road width, for a row of type chips. It shows once land is chosen, where the road matters most. */
export function RoadWidthChips() {
  const t = useMessages(filterMessages);
  const { filter, changeFilter } = useFilterStore((state) => state);
  if (!filter.types.includes('land') && filter.roadWidthMin === null) return null;
  return Array.from(new Set([...COMMON_WIDTHS, filter.roadWidthMin ?? COMMON_WIDTHS[0]!]), (width) => (
    <Chip
      key={width}
      label={t.roadAtLeast(width)}
      selected={filter.roadWidthMin === width}
      onPress={() => changeFilter({ roadWidthMin: filter.roadWidthMin === width ? null : width })}
    />
  ));
}
