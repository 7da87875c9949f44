import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useFilterStore } from '@/features/filter/use-filter-store';
import { useResultNotes } from '@/features/sales/use-result-notes';
import type { SalesLoad } from '@/features/sales/use-sales';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { areaHref } from './area-href';
import { AreaCount } from './area-figures';
import { FilterButton } from './filter-button';
import type { Area } from './use-area';

interface AreaSummaryProps {
  area: Area;
  load: SalesLoad;
}

/** Where an Area list is, what it holds and what it lacks. */
export function AreaSummary({ area, load }: AreaSummaryProps) {
  const [t, format] = [useMessages(areaMessages), useFormat()];
  const { municipality, district, rows, totalCount } = area;
  const { filter, changeFilter } = useFilterStore((state) => state);
  const notes = useResultNotes(load, [area]);
  const isUnlocated = district?.placement === 'municipality';
  const isUnknown = isUnlocated && totalCount === 0 && load.isComplete;

  return (
    <>
      <Row wrap>
        {district && (
          <Button
            kind="quiet"
            icon={Landmark}
            label={format.place(municipality)}
            onPress={() => router.push(areaHref(municipality.code))}
            testID="open-municipality"
          />
        )}
        <FilterButton />
      </Row>
      <Row>
        <Column fill>
          <AreaCount count={rows.length} load={load} testID="area-count" />
        </Column>
        {filter.types.length > 0 && (
          <Button icon={Undo2} label={t.allTypes} onPress={() => changeFilter({ types: [] })} />
        )}
      </Row>
      {isUnknown && (
        <Notice tone="caution" title={t.unknownDistrict(municipality.name)} detail={t.checkLink} />
      )}
      {!isUnknown && !!notes && <Notice title={notes} />}
      {isUnlocated && totalCount > 0 && <Notice title={t.notLocated} detail={t.notLocatedHelp} />}
    </>
  );
}
