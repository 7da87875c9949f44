import type { ReactNode } from 'react';
import { placeAsking, type Estimate } from '@/domain/estimate/price-answer';
import type { PriceQuestion } from '@/domain/price-question';
import { UNIT_METRIC } from '@/domain/statistics';
import { SQM_PER_UNIT } from '@/domain/unit-price';
import { useSetting } from '@/features/app-state/use-user-data';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { answerMessages } from '@/i18n/messages/price-check';
import { CARD_PADDING, RowCard } from '@/ui/card';
import { Figure } from '@/ui/figure';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { PriceCurve, type PriceCurveProps } from './price-curve';

interface EstimateCardProps {
  question: PriceQuestion;
  estimate: Pick<Estimate, 'asOf' | 'priceYen' | 'range'>;
  /** What it rests on. */
  children: ReactNode;
}

export function EstimateCard({ question, estimate, children }: EstimateCardProps) {
  const [t, format, unit] = [useMessages(answerMessages), useFormat(), useSetting('areaUnit')];
  const { asOf, priceYen, range } = estimate;
  const { type, floorAreaSqm, landAreaSqm, askingPriceYen } = question;
  // A house's price buys two areas, so it has no unit price worth quoting.
  const areaSqm = type === 'condominium' ? floorAreaSqm : type === 'land' ? landAreaSqm : null;

  return (
    <RowCard>
      <Column gap={10} style={{ padding: CARD_PADDING }}>
        <Column aria-live="polite">
          <Row wrap align="flex-end" gap={0} style={{ justifyContent: 'space-between', columnGap: 8 }}>
            <Figure
              large
              label={t.estimateAsOf(format.quarter(asOf))}
              value={format.yenShort(priceYen)}
              testID="estimate"
            />
            {areaSqm !== null && (
              <Text variant="detail" tone="secondary" style={{ paddingBottom: 6 }}>
                {t.about(
                  format.yenShort((priceYen / areaSqm) * SQM_PER_UNIT[unit], 2) +
                    format.per[UNIT_METRIC[unit]],
                )}
              </Text>
            )}
          </Row>
          <Row wrap gap={0} style={{ columnGap: 8 }}>
            <Text variant="detail" tone="secondary">
              {t.range}
            </Text>
            <Text variant="label" testID="estimate-range">
              {format.range(format.yenShort(range.low), format.yenShort(range.high))}
            </Text>
          </Row>
        </Column>
        <PriceCurve priceYen={priceYen} range={range} askingYen={askingPriceYen} />
        <Verdict priceYen={priceYen} range={range} askingYen={askingPriceYen} />
      </Column>
      <Column gap={4} style={{ padding: CARD_PADDING }}>
        <Text variant="label">{t.guide}</Text>
        {children}
        <Text variant="detail" tone="secondary">
          {t.rangeHelp}
        </Text>
        <Text variant="detail" tone="secondary">
          {t.unseen[type === 'condominium' ? 'flat' : type === 'land' ? 'land' : 'house']}
        </Text>
      </Column>
    </RowCard>
  );
}

function Verdict({ priceYen, range, askingYen }: PriceCurveProps) {
  const [t, format] = [useMessages(answerMessages), useFormat()];
  function sentenceFor(yen: number) {
    const { position, overEstimate } = placeAsking(yen, priceYen, range)!;
    // Nothing with a price is 100% below another.
    const percent = Math.max(-99, Math.round(overEstimate * 100));
    return t.verdict[position](t.difference(format.number(Math.abs(percent)), Math.sign(percent)));
  }
  return (
    <Text
      testID="verdict"
      aria-live="polite"
      variant={askingYen ? 'heading' : 'body'}
      tone={askingYen ? 'text' : 'secondary'}
      style={{ minHeight: 44 }}
    >
      {askingYen ? sentenceFor(askingYen) : t.addAsking}
    </Text>
  );
}
