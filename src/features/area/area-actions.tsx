import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useCompared } from '@/features/compare/use-compare-store';
import { useFilter } from '@/features/filter/use-filter-store';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { compareMessages } from '@/i18n/messages/compare';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import type { Area } from './use-area';

const GROW = { flexGrow: 1 };

/** Where a buyer goes next, and where an investor does. */
export function AreaActions({ area: { municipality, district } }: { area: Area }) {
  const [common, compare] = [useMessages(commonMessages), useMessages(compareMessages)];
  const [{ add }, { types }] = [useCompared(), useFilter()];
  const params = {
    municipalityCode: municipality.code,
    ...(district?.name && { district: district.name }),
    ...(types.length === 1 && { type: types[0] }),
  };
  return (
    <Row wrap>
      <Button
        testID="area-compare"
        kind="quiet"
        icon={ChartLine}
        label={compare.open(0)}
        onPress={() => {
          add(district?.key ?? municipality.code);
          router.push('/compare');
        }}
        style={GROW}
      />
      <Button
        testID="area-price-check"
        label={common.checkPrice}
        onPress={() => router.push({ pathname: '/check', params })}
        style={GROW}
      />
    </Row>
  );
}
