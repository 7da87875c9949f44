import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Period } from '@/domain/quarter';
import { areaHref } from '@/features/area/area-href';
import { changeText, districtChange } from '@/features/charts/change';
import { useColouring } from '@/features/colouring/use-colouring-store';
import { useCompared } from '@/features/compare/use-compare-store';
import type { DistrictResult } from '@/features/sales/results';
import { useStatisticText } from '@/features/sales/use-statistic-text';
import { useFormat } from '@/i18n/format';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { compareMessages } from '@/i18n/messages/compare';
import { trendMessages } from '@/i18n/messages/trends';
import { placeName } from '@/i18n/place-name';
import { IconButton } from '@/ui/icon-button';
import { Column, layout, Row } from '@/ui/layout';
import { RowFigures, rowStyles } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import type { RankingChoices } from './use-ranking';

interface RankingRowProps {
  result: DistrictResult;
  place: number | null;
  by: RankingChoices['by'];
  period: Period;
}

function useFigures({ result, by, period }: RankingRowProps): { main: string; detail: string } {
  const [trends, common, format] = [useMessages(trendMessages), useMessages(commonMessages), useFormat()];
  const [{ metric, statistic }, textOf] = [useColouring(), useStatisticText()];
  if (by === 'change') {
    const change = districtChange(result, period);
    return { main: changeText(change), detail: trends.similar(change.count) };
  }
  const [price, count] = [
    textOf(result, metric, statistic, format.metricShort),
    common.sales(result.rows.length),
  ];
  return by === 'price' ? { main: price, detail: count } : { main: count, detail: price };
}

export const RankingRow = memo(function RankingRow(props: RankingRowProps) {
  const {
    place,
    result: { district, municipality },
  } = props;
  const language = useLanguage();
  const name = placeName(district, language);
  return (
    <Row gap={0}>
      <Touchable
        testID={place === null ? 'unranked-district' : 'ranked-district'}
        onPress={() => router.push(areaHref(municipality.code, district.name))}
        style={[rowStyles.row, layout.fill, styles.link]}
      >
        {place !== null && (
          <Text variant="label" tone="secondary" style={styles.place}>
            {place}
          </Text>
        )}
        <Column fill>
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="secondary">
            {placeName(municipality, language)}
          </Text>
        </Column>
        <RowFigures {...useFigures(props)} />
      </Touchable>
      <CompareToggle districtKey={district.key} name={name} />
    </Row>
  );
});

function CompareToggle({ districtKey, name }: { districtKey: string; name: string }) {
  const { keys, add, remove } = useCompared();
  const isCompared = keys.includes(districtKey);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isCompared}
      label={useMessages(compareMessages).addNamed(name)}
      icon={isCompared ? CircleCheck : Plus}
      tone={isCompared ? 'accent' : 'secondary'}
      onPress={() => (isCompared ? remove : add)(districtKey)}
    />
  );
}

const styles = StyleSheet.create({ link: { paddingRight: 0 }, place: { minWidth: 18 } });
