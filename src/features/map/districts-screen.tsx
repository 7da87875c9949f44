import { router, useLocalSearchParams } from 'expo-router';
import { areaHref } from '@/features/area/area-href';
import { useFilterLink } from '@/features/filter/use-filter-store';
import { LinkNotice } from '@/features/links/link-notice';
import { useLink } from '@/features/links/use-link';
import { LoadNotice } from '@/features/sales/load-notice';
import { useResults } from '@/features/sales/use-results';
import { Page, Screen } from '@/features/shell/screen';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { mapMessages } from '@/i18n/messages/map';
import { placeName } from '@/i18n/place-name';
import { RowCard } from '@/ui/card';
import { Loading } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { useSearchLink } from './use-search-link';
import { useSearchedCodes } from './use-search-store';

/** The districts of a pin that no zoom can part. */
export function DistrictsScreen() {
  const [t, common, language] = [useMessages(mapMessages), useMessages(commonMessages), useLanguage()];
  const keys = String(useLocalSearchParams().keys).split(',');
  useLink(useSearchLink(), useFilterLink());
  const { load, districts: searched } = useResults(useSearchedCodes());
  const districts = searched.filter(({ district }) => keys.includes(district.key));
  return (
    <Screen title={t.districtsHere}>
      <Page>
        <LinkNotice />
        <LoadNotice load={load} />
        {load.pendingCount > 0 && <Loading />}
        <RowCard>
          {districts.map(({ district, rows }) => (
            <ListRow
              key={district.key}
              testID="district-choice"
              title={placeName(district, language)}
              subtitle={common.transactions(rows.length)}
              onPress={() => router.replace(areaHref(district.municipalityCode, district.name))}
            />
          ))}
        </RowCard>
      </Page>
    </Screen>
  );
}
