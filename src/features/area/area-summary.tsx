import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { conditionCount } from '@/domain/filter';
import { useFilter } from '@/features/filter/use-filter-store';
import { useResultNotes } from '@/features/sales/use-result-notes';
import type { SalesLoad } from '@/features/sales/use-sales';
import { WidenPeriodButton } from '@/features/sales/widen-period-button';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { mapMessages } from '@/i18n/messages/map';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { areaHref } from './area-href';
import { AreaCount, AreaFigures } from './area-figures';
import { TypeBreakdown } from './type-breakdown';
import type { Area } from './use-area';

/** Below this many sales, a district's list offers a longer period. */
const THIN_SALES = 20;

/** Everything above an Area list's rows. */
export function AreaSummary({ area, load }: { area: Area; load: SalesLoad }) {
  const [t, map, format] = [useMessages(areaMessages), useMessages(mapMessages), useFormat()];
  const { municipality, district, rows, totalCount } = area;
  const conditions = conditionCount(useFilter());
  const notes = useResultNotes(load, {
    total: totalCount,
    matching: rows.length,
    unrecorded: area.unrecordedCount,
    unreadable: area.unreadableCount,
  });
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
        <Button
          kind={conditions > 0 ? 'tinted' : 'quiet'}
          icon={SlidersHorizontal}
          label={map.filter(conditions)}
          onPress={() => router.push('/filter')}
        />
      </Row>
      <AreaCount count={rows.length} load={load} />
      {isUnknown && (
        <Notice tone="caution" title={t.unknownDistrict(municipality.name)} detail={t.checkLink} />
      )}
      {!isUnknown && !!notes && <Notice title={notes} />}
      {isUnlocated && totalCount > 0 && <Notice title={t.notLocated} detail={t.notLocatedHelp} />}
      <TypeBreakdown area={area} />
      {rows.length > 0 && <AreaFigures area={area} />}
      {(!district || rows.length < THIN_SALES) && <WidenPeriodButton load={load} />}
      {rows.length > 0 && (
        <Text role="heading" aria-level={2} variant="heading" style={{ paddingTop: 8 }}>
          {t.newestFirst}
        </Text>
      )}
    </>
  );
}
