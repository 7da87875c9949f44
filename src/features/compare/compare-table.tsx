import type { Period } from '@/domain/quarter';
import { readArea } from '@/domain/read-field';
import { cellsOf, columnOf, type NumberColumn } from '@/domain/sales-columns';
import { FEW_SALES, quantileOf, sortedValues } from '@/domain/statistics';
import type { Change } from '@/domain/trends/like-for-like';
import { recentPartOf } from '@/domain/trends/periods';
import { levelOf, soldIn } from '@/domain/trends/sale-set';
import { useSetting } from '@/features/app-state/use-user-data';
import type { Area } from '@/features/area/use-area';
import { changeText, describeHalves } from '@/features/charts/change';
import { SeriesSwatch } from '@/features/charts/chart-key';
import { FigureTable, type FigureRow } from '@/features/charts/figure-table';
import type { Subject } from '@/features/charts/series';
import { useLevelText } from '@/features/charts/use-level-text';
import { useColouring, useUnitMetric } from '@/features/colouring/use-colouring-store';
import { NO_VALUE, useFormat } from '@/i18n/format';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { compareMessages } from '@/i18n/messages/compare';
import { resultMessages } from '@/i18n/messages/results';
import { termMessages } from '@/i18n/messages/terms';
import { trendMessages } from '@/i18n/messages/trends';

/** One district's sales of the chosen type. */
export interface Compared extends Area, Subject {
  change: Change;
}

interface CompareTableProps {
  compared: Compared[];
  period: Period;
  /** What the sales have in common. */
  caption: string;
}

export function CompareTable({ compared, period, caption }: CompareTableProps) {
  const [t, trends, terms] = [
    useMessages(compareMessages),
    useMessages(trendMessages),
    useMessages(termMessages),
  ];
  const [{ partial }, format, language] = [useMessages(resultMessages), useFormat(), useLanguage()];
  const [{ metric }, unitMetric, areaUnit] = [useColouring(), useUnitMetric(), useSetting('areaUnit')];
  const otherMetric = metric === 'priceYen' ? unitMetric : 'priceYen';
  const [{ orMore }, textOf, recentPart] = [
    useMessages(commonMessages),
    useLevelText(),
    recentPartOf(period),
  ];

  const row = (testID: string, label: string, cellOf: (each: Compared) => string[]): FigureRow => ({
    testID: `compare-${testID}`,
    label,
    cells: compared.map(cellOf),
  });
  const middle =
    (column: NumberColumn, write: (value: number, each: Compared) => string) => (each: Compared) => {
      const values = sortedValues(columnOf(each.sales, column), each.rows);
      return [values.length < FEW_SALES ? NO_VALUE : write(quantileOf(values, 0.5)!, each)];
    };

  function areaText(sqm: number, { sales, rows }: Compared) {
    const areas = rows.map(cellsOf(sales, 'Area', readArea));
    const text = format.area(sqm, areaUnit);
    return areas.some((area) => area?.bound === 'orMore' && area.value <= sqm) ? orMore(text) : text;
  }

  const rows = [
    row('count', trends.sales, ({ rows: { length }, quarters }) => [
      quarters.some(({ state }) => state === 'error')
        ? partial(format.number(length))
        : format.number(length),
    ]),
    row('change', `${trends.change}\n${describeHalves(period, language)}`, ({ change }) => [
      changeText(change),
      trends.similar(change.count),
    ]),
    row('median', terms.measure('median', metric), (each) => [textOf(levelOf(each, metric)).median]),
    row('middle-half', trends.middleHalf, (each) => [textOf(levelOf(each, metric)).middleHalf]),
    recentPart &&
      row('recent', t.lately(terms.statistic.median), (each) => {
        const { median, count } = textOf(levelOf(soldIn(each, recentPart), metric));
        return [median, count];
      }),
    row('other-median', terms.measure('median', otherMetric), (each) => [
      textOf(levelOf(each, otherMetric)).median,
    ]),
    row('area', t.size, middle('areaSqm', areaText)),
    row('age', t.age, middle('ageYears', t.years)),
  ];

  return (
    <FigureTable
      label={t.figures}
      corner={caption}
      columns={compared.map(({ label }, index) => ({ label, swatch: <SeriesSwatch index={index} /> }))}
      rows={rows.filter((each) => each !== null)}
    />
  );
}
