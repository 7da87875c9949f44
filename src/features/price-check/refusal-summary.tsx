import type { Refusal } from '@/domain/estimate/price-answer';
import { includesUnitPriceAtMost } from '@/domain/sales-columns';
import { UNIT_METRIC } from '@/domain/statistics';
import { SQM_PER_UNIT } from '@/domain/unit-price';
import { useSetting } from '@/features/app-state/use-user-data';
import { useCountText } from '@/features/sales/use-count-text';
import { useFillingNote } from '@/features/sales/use-filling-note';
import type { SalesLoad } from '@/features/sales/use-sales';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { answerMessages } from '@/i18n/messages/price-check';
import { termMessages } from '@/i18n/messages/terms';
import { Card } from '@/ui/card';
import { Figure } from '@/ui/figure';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import type { Outcome } from './answer-question';

/** What heads the municipality's sales, where they stand in for an estimate. */
export function RefusalSummary({
  outcome,
  refusal,
  load,
}: {
  outcome: Outcome;
  refusal: Refusal;
  load: SalesLoad;
}) {
  const [t, terms, format, unit] = [
    useMessages(answerMessages),
    useMessages(termMessages),
    useFormat(),
    useSetting('areaUnit'),
  ];
  const { history, question, period } = outcome;
  const { rows, middleHalf } = refusal;
  const facts = [useCountText(rows.length, load), format.period(period), useFillingNote(period)];
  const figures = [
    ['priceYen', middleHalf.priceYen, 1],
    [UNIT_METRIC[unit], middleHalf.pricePerSqmYen, SQM_PER_UNIT[unit]],
  ] as const;

  return (
    <Section title={t.salesIn(format.place(history.municipality), terms.typeShort[question.type])}>
      <Text testID="refusal-count" variant="caption" tone="secondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {rows.length > 0 && (
        <Card>
          <Row wrap style={{ columnGap: 32 }}>
            {figures.map(
              ([metric, half, scale]) =>
                half && (
                  <Figure
                    key={metric}
                    testID={`middle-half-${metric}`}
                    label={t.middleHalf(terms.metric[metric])}
                    value={format.range(
                      format.yenShort(half.low * scale),
                      format.yenShort(half.high * scale),
                    )}
                  />
                ),
            )}
          </Row>
          {includesUnitPriceAtMost(history.sales, rows) && (
            <Text variant="caption" tone="secondary">
              {t.cappedAreas}
            </Text>
          )}
        </Card>
      )}
    </Section>
  );
}
