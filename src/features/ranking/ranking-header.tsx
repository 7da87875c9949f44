import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { Period } from '@/domain/quarter';
import { AreaCount } from '@/features/area/area-figures';
import { FilterButton } from '@/features/area/filter-button';
import { LinkNotice } from '@/features/links/link-notice';
import { useSearchedCodes } from '@/features/map/use-search-store';
import { LoadNotice } from '@/features/sales/load-notice';
import { useResultNotes } from '@/features/sales/use-result-notes';
import { useResults, type Results } from '@/features/sales/use-results';
import { WidenPeriodButton } from '@/features/sales/widen-period-button';
import { returnToMap } from '@/features/shell/navigation';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { rankingMessages } from '@/i18n/messages/ranking';
import { Button } from '@/ui/button';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { RankingControls } from './ranking-controls';
import type { RankingChoices } from './use-ranking';

interface RankingHeaderProps {
  /** Of the municipalities that are ranked, which may be one of those searched. */
  results: Results;
  period: Period | null;
  choices: RankingChoices;
  onChange: (change: Partial<RankingChoices>) => void;
}

export function RankingHeader({
  results: { load, municipalities, count },
  period,
  ...controls
}: RankingHeaderProps) {
  const [t, common, codes] = [useMessages(rankingMessages), useMessages(commonMessages), useSearchedCodes()];
  const { loaded } = useResults(codes).load;
  const notes = useResultNotes(load, municipalities);

  return (
    <Column gap={8}>
      <LinkNotice />
      <LoadNotice load={load} />
      {codes.length === 0 ? (
        <EmptyState icon={ListOrdered} title={t.notSearched} help={t.notSearchedHelp}>
          <Button label={common.toMap} onPress={returnToMap} />
        </EmptyState>
      ) : (
        <Row>
          <Column fill>
            <AreaCount count={count} load={load} testID="ranking-count" />
          </Column>
          <FilterButton compact />
        </Row>
      )}
      {period && loaded.length > 0 && <RankingControls {...controls} loaded={loaded} period={period} />}
      {!!notes && (
        <Column style={{ paddingBottom: 8 }}>
          <Notice title={notes}>{count === 0 && <WidenPeriodButton load={load} />}</Notice>
        </Column>
      )}
      {count === 0 && load.pendingCount > 0 && <Loading />}
    </Column>
  );
}
