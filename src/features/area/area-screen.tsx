import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { object } from 'yup';
import { ORDERS } from '@/domain/trends/ordering';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { CHART_CHOICES, ChartChoicesContext } from '@/features/charts/chart-choices';
import { useColouringLink } from '@/features/colouring/use-colouring-store';
import { SaleRow } from '@/features/detail/transaction-row';
import { ExportButton } from '@/features/export/export-button';
import { useFilterLink } from '@/features/filter/use-filter-store';
import { choiceField } from '@/features/forms/form-rules';
import { LinkNotice } from '@/features/links/link-notice';
import { useLink } from '@/features/links/use-link';
import { useLinkedChoices } from '@/features/links/use-linked-choices';
import { LoadNotice } from '@/features/sales/load-notice';
import { WidenPeriodButton } from '@/features/sales/widen-period-button';
import { ShareButton } from '@/features/share/share-button';
import { returnToMap } from '@/features/shell/navigation';
import { pageProps, Screen } from '@/features/shell/screen';
import { useLanguage, useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { commonMessages } from '@/i18n/messages/common';
import { placeName } from '@/i18n/place-name';
import { Button } from '@/ui/button';
import { CardSlice } from '@/ui/card';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { AreaActions } from './area-actions';
import { UNNAMED_DISTRICT } from './area-href';
import { AreaSummary } from './area-summary';
import { AREA_VIEWS, AreaViews } from './area-views';
import { ROW_SORTS, RowSorting, useSortedRows } from './row-sorting';
import { useAreas } from './use-area';
import { useShowOnMap } from './use-show-on-map';

/** Below this many sales, a district's list offers a longer period. */
const THIN_SALES = 20;

const CHOICES = object({
  view: choiceField(AREA_VIEWS).default('summary'),
  sort: choiceField(ROW_SORTS).default('date'),
  order: choiceField(ORDERS).default('descending'),
});

export function AreaScreen() {
  const [t, common, language] = [useMessages(areaMessages), useMessages(commonMessages), useLanguage()];
  const params = useLocalSearchParams<{ code: string; district?: string }>();
  const name = params.district === UNNAMED_DISTRICT ? '' : params.district;
  const [{ view, sort, order }, choose, choicesLink] = useLinkedChoices(CHOICES);
  const [charts, chooseCharts, chartsLink] = useLinkedChoices(CHART_CHOICES);
  useLink(useFilterLink(), useColouringLink(), choicesLink, chartsLink);
  const addresses = useMemo(() => [{ code: params.code, name }], [params.code, name]);
  const { load, municipalities, areas } = useAreas(addresses);
  const [[municipality], [area]] = [municipalities, areas];
  const rows = useSortedRows(area, sort, order);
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
  const title = place ? placeName(place, language) : common.loading;
  const fileName = (municipality?.name ?? '') + (name ?? '');
  return (
    <Screen
      title={title}
      actions={<ShareButton title={title} />}
      footer={area && <AreaActions area={area} />}
    >
      <FlatList
        {...pageProps}
        data={rows}
        keyExtractor={String}
        ListHeaderComponent={
          <Column gap={12} style={{ paddingBottom: 8 }}>
            <LinkNotice />
            <LoadNotice load={load} />
            {area ? <AreaSummary area={area} load={load} /> : load.failedCodes.length === 0 && <Loading />}
            {area && rows.length > 0 && (
              <ChartChoicesContext value={[charts, chooseCharts]}>
                <AreaViews area={area} load={load} view={view} onChange={(next) => choose({ view: next })} />
              </ChartChoicesContext>
            )}
            {area && (!area.district || rows.length < THIN_SALES || view === 'trend') && (
              <WidenPeriodButton load={load} />
            )}
            {area && rows.length > 0 && (
              <RowSorting sort={sort} order={order} onChange={choose}>
                <ExportButton selections={[{ sales: area.sales, rows }]} name={fileName} load={load} />
              </RowSorting>
            )}
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={rows.length}>
            <SaleRow
              sales={area!.sales}
              row={item}
              districtsByName={area!.district ? undefined : area!.districtsByName}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
