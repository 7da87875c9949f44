import { FlatList } from 'react-native';
import { SimilarRows } from '@/features/detail/similar-sales';
import { SaleRow } from '@/features/detail/transaction-row';
import { LinkNotice } from '@/features/links/link-notice';
import { LoadNotice } from '@/features/sales/load-notice';
import { SavingNotices, StarButton } from '@/features/saved/saving-controls';
import { SourceCredit } from '@/features/settings/credits';
import { ShareButton } from '@/features/share/share-button';
import { pageProps, Screen } from '@/features/shell/screen';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { questionMessages } from '@/i18n/messages/price-check';
import { Button } from '@/ui/button';
import { CardSlice } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Section, SECTION_GAP } from '@/ui/section';
import { AnswerBar } from './answer-bar';
import { AnswerCard } from './answer-card';
import { checkHref } from './check-link';
import { CheckNote } from './check-note';
import { QuestionFields } from './question-fields';
import { RefusalSummary } from './refusal-summary';
import { useAnswerInSight } from './use-answer-in-sight';
import type { CheckFormState } from './use-check-form';
import type { OutcomeState } from './use-outcome';
import type { SavedCheck } from './use-saved-check';

interface CheckPageProps {
  check: CheckFormState;
  state: OutcomeState;
  saved: SavedCheck;
  onChangePlace: () => void;
  onStartAgain: () => void;
}

/** The question, and beneath it the answer, so that nothing moves the field being typed in. */
export function CheckPage({ check, state, saved, onChangePlace, onStartAgain }: CheckPageProps) {
  const [t, common] = [useMessages(questionMessages), useMessages(commonMessages)];
  const detail = useMessages(detailMessages);
  const { isInSight, listProps, onFormLayout, reveal } = useAnswerInSight();
  const { outcome, load, municipality, lacksHistory } = state;
  const answer = outcome?.answer;
  const rows = answer?.kind === 'refusal' ? answer.rows : [];
  const origin = (lacksHistory && saved.entry?.snapshot.origin) || load.meta?.origin;
  return (
    <Screen
      title={common.checkPrice}
      origin={origin}
      footer={outcome && !isInSight && <AnswerBar answer={outcome.answer} onPress={reveal} />}
      actions={
        <>
          <StarButton saving={saved.saving} disabled={!saved.entry && !saved.canSave} />
          <ShareButton
            title={`${common.checkPrice}: ${check.draft.district}`}
            href={checkHref(check.draft)}
          />
        </>
      }
    >
      <SavingNotices saving={saved.saving} inset />
      <FlatList
        {...pageProps}
        {...listProps}
        data={rows}
        keyExtractor={String}
        ListHeaderComponent={
          <Column gap={SECTION_GAP} style={{ paddingBottom: 12 }}>
            <Column gap={12} onLayout={onFormLayout}>
              <LinkNotice />
              <QuestionFields check={check} municipality={municipality} onChangePlace={onChangePlace} />
            </Column>
            <LoadNotice load={load} />
            <Column style={outcome && check.isRetyping && { opacity: 0.4 }}>
              <AnswerCard check={check} state={state} saved={saved.entry} />
            </Column>
            <CheckNote saved={saved} state={state} />
            {(outcome || lacksHistory) && <Button kind="quiet" label={t.startAgain} onPress={onStartAgain} />}
            {outcome && answer?.kind === 'estimate' && (
              <Section title={detail.similarSales}>
                <SimilarRows history={outcome.history} rows={answer.similarRows} />
              </Section>
            )}
            {outcome && answer?.kind === 'refusal' && (
              <RefusalSummary outcome={outcome} refusal={answer} load={load} />
            )}
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={rows.length}>
            <SaleRow {...outcome!.history} row={item} />
          </CardSlice>
        )}
        ListFooterComponent={answer || saved.entry ? <SourceCredit origin={origin} /> : undefined}
        ListFooterComponentStyle={{ paddingTop: 12 }}
      />
    </Screen>
  );
}
