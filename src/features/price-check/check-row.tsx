import { router } from 'expo-router';
import type { PriceCheck } from '@/data/user-data-types';
import { useSetting } from '@/features/app-state/use-user-data';
import { SummaryRow } from '@/features/detail/summary-row';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { detailMessages } from '@/i18n/messages/detail';
import { answerMessages, questionMessages } from '@/i18n/messages/price-check';
import { checkHref } from './check-link';

/** A saved check, with its estimate as it stood then. */
export function CheckRow({ check: { question, municipality, estimate } }: { check: PriceCheck }) {
  const [t, { types }, detail] = [
    useMessages(answerMessages),
    useMessages(questionMessages),
    useMessages(detailMessages),
  ];
  const [format, unit] = [useFormat(), useSetting('areaUnit')];
  const { landAreaSqm, floorAreaSqm, buildingYear, askingPriceYen, floorPlan } = question;
  const area = (sqm: number | null) => (sqm === null ? null : format.area(sqm, unit));
  return (
    <SummaryRow
      testID="check-row"
      kind={types[question.type]}
      place={municipality + question.district}
      onPress={() => router.push(checkHref(question))}
      text={{
        price: estimate ? `${t.estimate} ${format.yenShort(estimate.price)}` : t.noEstimate,
        aside: askingPriceYen === null ? null : t.askingMark(askingPriceYen),
        landArea: area(landAreaSqm),
        floorArea: area(floorAreaSqm),
        floorPlan: floorPlan === 'other' ? null : floorPlan,
        buildingYear: buildingYear === null ? null : detail.year(buildingYear),
        period: estimate && format.quarter(estimate.asOf),
      }}
    />
  );
}
