import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { columnOf } from '@/domain/sales-columns';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { useColouringLink } from '@/features/colouring/use-colouring-store';
import { SaleRow } from '@/features/detail/transaction-row';
import { useFilterLink } from '@/features/filter/use-filter-store';
import { LinkNotice } from '@/features/links/link-notice';
import { useLink } from '@/features/links/use-link';
import { LoadNotice } from '@/features/sales/load-notice';
import { returnToMap } from '@/features/shell/navigation';
import { pageProps, Screen } from '@/features/shell/screen';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { commonMessages } from '@/i18n/messages/common';
import { Button } from '@/ui/button';
import { CardSlice } from '@/ui/card';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { UNNAMED_DISTRICT } from './area-href';
import { AreaSummary } from './area-summary';
import { useArea, type Area } from './use-area';
import { useShowOnMap } from './use-show-on-map';

function newestFirst({ sales, rows }: Area): number[] {
  const quarters = columnOf(sales, 'quarter');
  return [...rows].sort((a, b) => quarters[b]! - quarters[a]! || a - b);
}

export function AreaScreen() {
  const [t, common, format] = [useMessages(areaMessages), useMessages(commonMessages), useFormat()];
  const params = useLocalSearchParams<{ code: string; district?: string }>();
  const name = params.district === UNNAMED_DISTRICT ? '' : params.district;
  useLink(useFilterLink(), useColouringLink());
  const { load, municipality, area } = useArea(params.code, name);
  const rows = useMemo(() => (area ? newestFirst(area) : []), [area]);
  useShowOnMap(area?.municipality, area?.district ?? null);
  useEventOnOpen('area');

  if (municipality === null) {
    return (
      <Screen title={common.appName}>
        <EmptyState icon={MapPinOff} title={t.unknownMunicipality} help={t.checkLink}>
          <Button label={common.toMap} onPress={returnToMap} />
        </EmptyState>
      </Screen>
    );
  }

  const place = name === undefined ? municipality : (area?.district ?? { name, romaji: null });
  return (
    <Screen title={place ? format.place(place) || common.unnamedDistrict : common.loading}>
      <FlatList
        {...pageProps}
        data={rows}
        keyExtractor={String}
        ListHeaderComponent={
          <Column gap={12} style={{ paddingBottom: 6 }}>
            <LinkNotice />
            <LoadNotice load={load} />
            {area ? <AreaSummary area={area} load={load} /> : load.failedCodes.length === 0 && <Loading />}
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={rows.length}>
            <SaleRow sales={area!.sales} row={item} showsDistrict={name === undefined} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
