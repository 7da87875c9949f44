import { useMemo } from 'react';
import type { Period } from '@/domain/quarter';
import { FEW_SALES } from '@/domain/statistics';
import { hasMixShifted } from '@/domain/trends/like-for-like';
import { ofType } from '@/domain/trends/sale-set';
import { areaChange, type Area } from '@/features/area/use-area';
import { changeText } from '@/features/charts/change';
import { SeriesSwatch } from '@/features/charts/chart-key';
import { TrendChart } from '@/features/charts/trend-chart';
import { TypeSwitch, useTypeChoice } from '@/features/charts/type-switch';
import { useColouring } from '@/features/colouring/use-colouring-store';
import { useFormat } from '@/i18n/format';
import { useLanguage, useMessages } from '@/i18n/language';
import { compareMessages } from '@/i18n/messages/compare';
import { termMessages } from '@/i18n/messages/terms';
import { trendMessages } from '@/i18n/messages/trends';
import { placeName } from '@/i18n/place-name';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { CompareTable, type Compared } from './compare-table';

/** The districts' trends on one chart and their figures in one table, all within one property type. */
export function Comparison({ areas, period }: { areas: Area[]; period: Period }) {
  const [t, trends, terms] = [
    useMessages(compareMessages),
    useMessages(trendMessages),
    useMessages(termMessages),
  ];
  const [format, { metric }] = [useFormat(), useColouring()];
  const language = useLanguage();
  const choice = useTypeChoice(areas);
  const { type } = choice;
  const compared = useMemo(
    () =>
      areas.map((whole): Compared => {
        const area = ofType(whole, type);
        const label = placeName(area.district ?? area.municipality, language);
        return { ...area, label, change: areaChange(area, period) };
      }),
    [areas, type, period, language],
  );
  if (choice.types.length === 0) return <Notice title={t.noSales} />;

  const cautionFor = (note: string, applies: (each: Compared) => boolean) => {
    const names = compared.filter(applies).map(({ label }) => label);
    return (
      names.length > 0 && (
        <Text testID="mix-caution" variant="caption" tone="caution">
          {t.about(format.list(names), note)}
        </Text>
      )
    );
  };
  return (
    <>
      <Column gap={4}>
        <TypeSwitch choice={choice} />
        <Card>
          <Changes compared={compared} title={trends.changeOf(terms.typeShort[type])} />
          <TrendChart subjects={compared} metric={metric} period={period} />
          {cautionFor(trends.mixShifted, (each) => hasMixShifted(each, metric, period, each.change))}
          {cautionFor(
            trends.tooFewSimilar,
            ({ change, rows }) => change.percent === null && rows.length >= FEW_SALES,
          )}
        </Card>
      </Column>
      <Section title={t.figures} help={t.blanks(FEW_SALES)}>
        <Card style={{ paddingVertical: 4 }}>
          <CompareTable
            compared={compared}
            period={period}
            caption={`${terms.typeShort[type]} · ${format.period(period)}`}
          />
        </Card>
      </Section>
    </>
  );
}

/** Leads the chart, whose medians also move with the mix of what sold. */
function Changes({ compared, title }: { compared: Compared[]; title: string }) {
  const [{ similar }, { list }] = [useMessages(trendMessages), useFormat()];
  return (
    <Column gap={2}>
      <Text variant="detail" tone="secondary">
        {title}
      </Text>
      <Row gap={4} align="flex-start">
        {compared.map(({ label, change }, index) => (
          <Column
            key={index}
            fill
            accessible
            role="img"
            aria-label={list([label, changeText(change), similar(change.count)])}
          >
            <Row wrap gap={4}>
              <SeriesSwatch index={index} />
              <Text variant={compared.length > 3 ? 'heading' : 'title'}>{changeText(change)}</Text>
            </Row>
            <Text variant="caption" tone="secondary">
              {similar(change.count)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
