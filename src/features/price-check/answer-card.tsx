import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import type { Noted, PriceCheck } from '@/data/user-data-types';
import type { RefusalReason } from '@/domain/estimate/price-answer';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { answerMessages } from '@/i18n/messages/price-check';
import { resultMessages } from '@/i18n/messages/results';
import { Button } from '@/ui/button';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { missingFrom } from './check-form';
import { EstimateCard } from './estimate-card';
import type { CheckFormState } from './use-check-form';
import { useFieldNames } from './use-field-names';
import type { OutcomeState } from './use-outcome';

interface AnswerCardProps {
  check: CheckFormState;
  state: OutcomeState;
  saved: Noted<PriceCheck> | undefined;
}

/** The estimate, or why there is none yet. */
export function AnswerCard({ check: { draft, question, errors }, state, saved }: AnswerCardProps) {
  const [t, common, format] = [useMessages(answerMessages), useMessages(commonMessages), useFormat()];
  const { outcome, load, municipality, retry } = state;
  const { unpublished } = useMessages(resultMessages);
  const names = useFieldNames(draft.type);
  const listOf = (fields: readonly string[]) =>
    format.list(fields.map((name) => names[name as keyof typeof names]));

  if (outcome?.answer?.kind === 'estimate') {
    const { answer, history, district } = outcome;
    return (
      <EstimateCard
        question={{ ...outcome.question, askingPriceYen: draft.askingPriceYen }}
        estimate={answer}
      >
        <Text testID="estimate-basis" variant="detail" tone="secondary">
          {t.restsOn(
            answer.saleCount,
            format.place(history.municipality),
            answer.districtSaleCount,
            format.place(district),
          )}
        </Text>
        {!load.isComplete && (
          <Text variant="detail" tone="caution">
            {t.partHistory}
          </Text>
        )}
      </EstimateCard>
    );
  }
  if (municipality === null) return <NoEstimate reason={t.unknownPlace} />;
  if (!question && !outcome) {
    const [wrong, missing] = [Object.keys(errors), missingFrom(draft)];
    const help =
      wrong.length > 0 ? t.mend(listOf(wrong)) : missing.length > 0 ? t.stillNeeded(listOf(missing)) : '';
    return <EmptyState icon={Scale} title={t.waiting} help={help} />;
  }
  if (state.lacksHistory)
    return saved?.snapshot.estimate ? <SavedEstimate saved={saved} /> : <NoEstimate reason={t.noHistory} />;
  if (retry)
    return (
      <NoEstimate reason={t.failed}>
        <Button label={common.retry} onPress={retry} />
      </NoEstimate>
    );
  if (!outcome) return <Loading />;
  if (outcome.history.quarters.every((quarter) => quarter.state === 'unpublished'))
    return <NoEstimate reason={unpublished} />;

  function explain(reason: RefusalReason): string {
    switch (reason.cause) {
      case 'unpricedType':
        return t.unpricedType;
      case 'incomplete':
        return t.stillNeeded(listOf(reason.missing));
      case 'tooFewSales':
        return t.tooFewSales(
          reason.saleCount,
          reason.neededCount,
          format.place(outcome!.history.municipality),
        );
      case 'unlikeAnySale':
        return t.oddity[reason.oddity];
    }
  }
  return <NoEstimate reason={outcome.answer ? explain(outcome.answer.reason) : t.unknownPlace} />;
}

function NoEstimate({ reason, children }: { reason: string; children?: ReactNode }) {
  const t = useMessages(answerMessages);
  return (
    <Card aria-live="polite" style={{ gap: 6 }}>
      <Text role="heading" aria-level={2} variant="title">
        {t.noEstimate}
      </Text>
      <Text testID="no-estimate">{reason}</Text>
      {children}
    </Card>
  );
}

function SavedEstimate({ saved: { snapshot, savedAt } }: { saved: Noted<PriceCheck> }) {
  const [t, format] = [useMessages(answerMessages), useFormat()];
  const { price: priceYen, asOf, ...range } = snapshot.estimate!;
  return (
    <EstimateCard question={snapshot.question} estimate={{ priceYen, asOf, range }}>
      <Text variant="detail" tone="caution">
        {t.asSaved(format.date(savedAt))}
      </Text>
    </EstimateCard>
  );
}
