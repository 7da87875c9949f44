import { groupRows } from '@/domain/group-rows';
import { readType } from '@/domain/read-field';
import { UNIT_METRIC } from '@/domain/statistics';
import { useSetting } from '@/features/app-state/use-user-data';
import { useColouring } from '@/features/colouring/use-colouring-store';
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
export function TypeBreakdown({ area: { sales, rows: allRows } }: { area: Area }) {
  const [t, common, terms] = [
    useMessages(areaMessages),
    useMessages(commonMessages),
    useMessages(termMessages),
  ];
  const { metricShort } = useFormat();
  const textOf = useStatisticText();
  const changeFilter = useFilterStore((state) => state.changeFilter);
  const [{ metric }, areaUnit] = [useColouring(), useSetting('areaUnit')];
  const unitMetric = metric === 'priceYen' ? UNIT_METRIC[areaUnit] : metric;

  const types = Array.from(groupRows(sales, allRows, 'Type', sales.values('Type', readType)));
  if (types.length < 2) return null;
  return (
    <RowCard>
      {types
        .sort(([, a], [, b]) => b.length - a.length)
        .map(([type, rows]) => (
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
