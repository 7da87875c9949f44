import { router, useLocalSearchParams } from 'expo-router';
import { areaHref } from '@/features/area/area-href';
import { useFilterLink } from '@/features/filter/use-filter-store';
import { useLink } from '@/features/links/use-link';
import { useResults } from '@/features/sales/use-results';
import { Page, Screen } from '@/features/shell/screen';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { mapMessages } from '@/i18n/messages/map';
import { RowCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useSearchLink } from './use-map-link';
import { useSearchedCodes } from './use-search-store';

/** The districts of a pin that no zoom can part. */
export function DistrictsScreen() {
  const [t, common, format] = [useMessages(mapMessages), useMessages(commonMessages), useFormat()];
  const keys = String(useLocalSearchParams().keys).split(',');
  useLink(useSearchLink(), useFilterLink());
  const districts = useResults(useSearchedCodes()).districts.filter(({ district }) =>
    keys.includes(district.key),
  );
  return (
    <Screen title={t.districtsHere}>
      <Page>
        <RowCard>
          {districts.map(({ district, rows }) => (
            <ListRow
              key={district.key}
              testID="district-choice"
              title={format.place(district) || common.unnamedDistrict}
              subtitle={common.transactions(rows.length)}
              onPress={() => router.replace(areaHref(district.municipalityCode, district.name))}
            />
          ))}
        </RowCard>
      </Page>
    </Screen>
  );
}
