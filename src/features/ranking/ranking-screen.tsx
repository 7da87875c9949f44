import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { SectionList } from 'react-native';
import { FEW_SALES } from '@/domain/statistics';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { usePublishedPeriod } from '@/features/charts/use-published-period';
import { useColouring, useColouringLink } from '@/features/colouring/use-colouring-store';
import { useCompared } from '@/features/compare/use-compare-store';
import { ExportButton } from '@/features/export/export-button';
import { useFilterLink } from '@/features/filter/use-filter-store';
import { useLink } from '@/features/links/use-link';
import { useLinkedChoices } from '@/features/links/use-linked-choices';
import { useSearchLink } from '@/features/map/use-search-link';
import { useSearchedCodes } from '@/features/map/use-search-store';
import { useResults } from '@/features/sales/use-results';
import { ShareMapButton } from '@/features/share/share-map-button';
import { pageProps, Screen } from '@/features/shell/screen';
import { useMessages } from '@/i18n/language';
import { compareMessages } from '@/i18n/messages/compare';
import { rankingMessages } from '@/i18n/messages/ranking';
import { Button } from '@/ui/button';
import { CardSlice } from '@/ui/card';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RankingHeader } from './ranking-header';
import { RankingRow } from './ranking-row';
import { RANKING_CHOICES, useRanking } from './use-ranking';

export function RankingScreen() {
  const t = useMessages(rankingMessages);
  const by = useColouring().mode === 'change' ? 'change' : 'price';
  const [chosen, choose, choicesLink] = useLinkedChoices(RANKING_CHOICES, { by });
  useLink(useSearchLink(), useFilterLink(), useColouringLink(), choicesLink);
  useEventOnOpen('ranking');

  const codes = useSearchedCodes();
  const choices = { ...chosen, within: codes.includes(chosen.within) ? chosen.within : '' };
  const results = useResults(choices.within ? [choices.within] : codes);
  const { load, municipalities, districts } = results;
  const period = usePublishedPeriod(load);
  const { ranked, setApart } = useRanking(districts, choices, period);
  const sections = [
    { key: 'ranked', title: '', data: ranked },
    { key: 'apart', title: choices.by === 'change' ? t.fewSimilar : t.fewSales(FEW_SALES), data: setApart },
  ];
  const fileName = t.fileName(municipalities[0]?.municipality.name ?? '', municipalities.length - 1);

  return (
    <Screen
      title={t.title}
      actions={
        <>
          <ExportButton selections={municipalities} name={fileName} load={load} />
          <ShareMapButton />
        </>
      }
      footer={codes.length > 0 && <CompareButton />}
    >
      <SectionList
        {...pageProps}
        testID="ranking"
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ item }) => item.district.key}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        ListHeaderComponent={
          <RankingHeader results={results} period={period} choices={choices} onChange={choose} />
        }
        renderSectionHeader={({ section: { title } }) =>
          title ? (
            <Text
              role="heading"
              aria-level={2}
              variant="label"
              tone="secondary"
              style={{ paddingTop: 20, paddingBottom: 6 }}
            >
              {title}
            </Text>
          ) : null
        }
        renderItem={({ item: { item, place }, index, section }) => (
          <CardSlice index={index} count={section.data.length}>
            <RankingRow result={item} place={place} by={choices.by} period={period!} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

function CompareButton() {
  const [t, { length }] = [useMessages(compareMessages), useCompared().keys];
  return (
    <Row>
      {length === 0 && (
        <Text variant="caption" tone="secondary" style={layout.fill}>
          {t.hint}
        </Text>
      )}
      <Button
        testID="open-compare"
        kind={length === 0 ? 'quiet' : 'tinted'}
        icon={ChartLine}
        label={t.open(length)}
        onPress={() => router.push('/compare')}
        style={length > 0 && layout.fill}
      />
    </Row>
  );
}
