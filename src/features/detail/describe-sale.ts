import type { MlitField } from '@/domain/mlit-row';
import type { SaleFacts } from '@/domain/normalise';
import { quarterOf } from '@/domain/quarter';
import { UNIT_METRIC } from '@/domain/statistics';
import { buildingAge, type Mark } from '@/domain/transaction';
import type { AreaUnit } from '@/domain/unit-price';
import { formats } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { termMessages } from '@/i18n/messages/terms';
import { translatePublished } from '@/i18n/published-words';

export type SaleField = keyof typeof detailMessages.en.fields;

/** Every field of a sale in words, `null` where the source leaves it empty. */
export function describeSale(sale: SaleFacts, language: Language, unit: AreaUnit) {
  const [t, common, terms, format] = [
    detailMessages[language],
    commonMessages[language],
    termMessages[language],
    formats[language],
  ];
  const { marks, unread, buildingYear } = sale;

  const word = (text: string | null) => text && translatePublished(text, language);
  const figure = (value: number | null, write: (value: number) => string, field?: MlitField) =>
    value === null ? ((field && unread[field]) ?? null) : write(value);
  const bounded = (text: string | null, mark: Mark, bound: (text: string) => string) =>
    text && marks.includes(mark) ? bound(text) : text;
  const area = (sqm: number) => format.area(sqm, unit);
  const percent = (value: number) => `${value}%`;
  const unitPrice = (yen: number | null, write = format.yen) =>
    bounded(figure(yen, write), 'unitPriceAtMost', common.atMost);

  const isFlat = sale.type === 'condominium';
  const floorArea = figure(sale.totalFloorAreaSqm, area, isFlat ? 'Area' : 'TotalFloorArea');
  const fields = {
    type: unread.Type ?? terms.type[sale.type],
    period: format.quarter(quarterOf(sale.periodYear, sale.periodQuarter)),
    category: terms.category[sale.category],
    circumstances: word(sale.circumstances),
    price: format.yen(sale.priceYen),
    pricePerSqm: unitPrice(sale.pricePerSqmYen),
    pricePerTsubo: unitPrice(sale.pricePerTsuboYen),
    floorPlan: sale.floorPlan,
    floorArea: marks.includes('floorAreaUnder10')
      ? common.under(area(10))
      : bounded(floorArea, 'floorAreaCapped', common.orMore),
    buildingYear: marks.includes('preWar') ? t.preWar : figure(buildingYear, t.year, 'BuildingYear'),
    age: bounded(
      figure(buildingYear && buildingAge(sale.periodYear, buildingYear), t.years),
      'preWar',
      common.orMore,
    ),
    structure: word(sale.structure),
    use: word(sale.use),
    purpose: word(sale.purpose),
    renovated: sale.renovated === 'unknown' ? (unread.Renovation ?? null) : t.renovated[sale.renovated],
    landArea: bounded(
      figure(sale.landAreaSqm, area, isFlat ? undefined : 'Area'),
      'landAreaCapped',
      common.orMore,
    ),
    landShape: word(sale.landShape),
    frontage: bounded(figure(sale.frontageM, format.metres, 'Frontage'), 'frontageCapped', common.orMore),
    region: word(sale.region),
    roadDirection: word(sale.roadDirection),
    roadClass: word(sale.roadClass),
    roadWidth: figure(sale.roadWidthM, format.metres, 'Breadth'),
    zone: word(sale.cityPlanning),
    coverageRatio: figure(sale.coverageRatioPct, percent, 'CoverageRatio'),
    floorAreaRatio: figure(sale.floorAreaRatioPct, percent, 'FloorAreaRatio'),
    prefecture: sale.prefecture || null,
    municipality: sale.municipality || null,
    municipalityCode: sale.municipalityCode,
    district: sale.district || null,
  } satisfies Record<SaleField, string | null>;

  const metric = UNIT_METRIC[unit];
  return { ...fields, shortUnitPrice: unitPrice(sale[metric], (yen) => format.metricShort(yen, metric)) };
}
