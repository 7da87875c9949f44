import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { FilterButton } from '@/features/area/filter-button';
import { useAreas } from '@/features/area/use-area';
import { CHART_CHOICES, ChartChoicesContext } from '@/features/charts/chart-choices';
import { usePublishedPeriod } from '@/features/charts/use-published-period';
import { useColouringLink } from '@/features/colouring/use-colouring-store';
import { useFilterLink } from '@/features/filter/use-filter-store';
import { LinkNotice } from '@/features/links/link-notice';
import { useLink } from '@/features/links/use-link';
import { useLinkedChoices } from '@/features/links/use-linked-choices';
import { LoadNotice } from '@/features/sales/load-notice';
import { useResultNotes } from '@/features/sales/use-result-notes';
import { WidenPeriodButton } from '@/features/sales/widen-period-button';
import { ShareButton } from '@/features/share/share-button';
import { Page, Screen } from '@/features/shell/screen';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { compareMessages } from '@/i18n/messages/compare';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AddDistrict } from './add-district';
import { ComparedRow } from './compared-row';
import { Comparison } from './comparison';
import { addressOf, MAX_COMPARED, useCompared, useCompareLink } from './use-compare-store';

export function CompareScreen() {
  const [t, format] = [useMessages(compareMessages), useFormat()];
  const [charts, chooseCharts, chartsLink] = useLinkedChoices(CHART_CHOICES);
  useLink(useCompareLink(), useFilterLink(), useColouringLink(), chartsLink);
  useEventOnOpen('compare');
  const { keys, remove } = useCompared();
  const addresses = useMemo(() => keys.map(addressOf), [keys]);
  const { load, municipalities, areas } = useAreas(addresses);
  const arrived = useMemo(() => areas.filter((area) => area !== undefined), [areas]);
  const period = usePublishedPeriod(load);
  const notes = useResultNotes(load, arrived);
  const [isAdding, setAdding] = useState(false);
  if (isAdding) return <AddDistrict onDone={() => setAdding(false)} />;

  const add = { testID: 'add-district', icon: Plus, label: t.add, onPress: () => setAdding(true) };
  return (
    <Screen
      title={t.title}
      subtitle={load.period ? format.period(load.period) : undefined}
      actions={keys.length > 0 && <ShareButton title={t.title} />}
    >
      <Page>
        <Column gap={12}>
          <LinkNotice />
          <LoadNotice load={load} />
          {keys.length === 0 ? (
            <EmptyState icon={ChartLine} title={t.empty(MAX_COMPARED)} help={t.emptyHelp}>
              <Button {...add} kind="primary" />
            </EmptyState>
          ) : (
            <>
              <RowCard>
                {keys.map((key, index) => (
                  <ComparedRow
                    key={key}
                    address={addresses[index]!}
                    municipality={municipalities[index]}
                    area={areas[index]}
                    series={arrived.findIndex((area) => area === areas[index])}
                    onRemove={() => remove(key)}
                  />
                ))}
                {keys.length < MAX_COMPARED && <Button {...add} kind="plain" />}
              </RowCard>
              <Row wrap>
                <FilterButton />
                <WidenPeriodButton load={load} />
              </Row>
            </>
          )}
          {!!notes && <Notice title={notes} />}
          {arrived.length < keys.length && load.pendingCount > 0 && <Loading />}
          {period && arrived.length > 0 && (
            <ChartChoicesContext value={[charts, chooseCharts]}>
              <Comparison areas={arrived} period={period} />
            </ChartChoicesContext>
          )}
        </Column>
      </Page>
    </Screen>
  );
}
