import { rowsByType } from '@/domain/trends/sale-set';
import { useUnitMetric } from '@/features/colouring/use-colouring-store';
import { useFilterStore } from '@/features/filter/use-filter-store';
import { useStatisticText } from '@/features/sales/use-statistic-text';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { commonMessages } from '@/i18n/messages/common';
import { termMessages } from '@/i18n/messages/terms';
import { RowCard } from '@/ui/card';
import { ListRow, RowFigures } from '@/ui/list-row';
import type { Area } from './use-area';

/** An average over flats, shops and fields says little, so a mixed list leads with each type's median. */
export function TypeBreakdown({ area }: { area: Area }) {
  const [t, common, terms] = [
    useMessages(areaMessages),
    useMessages(commonMessages),
    useMessages(termMessages),
  ];
  const { metricShort } = useFormat();
  const textOf = useStatisticText();
  const changeFilter = useFilterStore((state) => state.changeFilter);
  const unitMetric = useUnitMetric();

  const { sales } = area;
  const types = Array.from(rowsByType(area));
  if (types.length < 2) return null;
  return (
    <RowCard>
      {types.map(([type, rows]) => (
        <ListRow
          key={type}
          testID="type-summary"
          title={terms.typeShort[type]}
          subtitle={common.sales(rows.length)}
          onPress={type === 'other' ? undefined : () => changeFilter({ types: [type] })}
        >
          <RowFigures
            main={t.median(textOf({ sales, rows }, 'priceYen', 'median', metricShort))}
            detail={textOf({ sales, rows }, unitMetric, 'median', metricShort)}
          />
        </ListRow>
      ))}
    </RowCard>
  );
}
