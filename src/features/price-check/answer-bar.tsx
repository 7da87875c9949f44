import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { PriceAnswer } from '@/domain/estimate/price-answer';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { answerMessages } from '@/i18n/messages/price-check';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Keeps the answer in sight while the form fills the screen. */
export function AnswerBar({ answer, onPress }: { answer: PriceAnswer | null; onPress: () => void }) {
  const [t, { yenShort, range }] = [useMessages(answerMessages), useFormat()];
  const estimate = answer?.kind === 'estimate' && answer;
  return (
    <Row testID="answer-bar">
      <Column fill>
        <Text variant="heading">
          {estimate ? `${t.estimate} ${yenShort(estimate.priceYen)}` : t.noEstimate}
        </Text>
        {estimate && (
          <Text variant="caption" tone="secondary">
            {range(yenShort(estimate.range.low), yenShort(estimate.range.high))}
          </Text>
        )}
      </Column>
      <Button icon={ArrowDown} label={t.seeAnswer} onPress={onPress} />
    </Row>
  );
}
