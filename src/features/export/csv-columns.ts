import type { MlitField } from '@/domain/mlit-row';
import type { SaleFacts } from '@/domain/normalise';
import { buildingAge } from '@/domain/transaction';
import { MLIT_CREDIT } from '@/i18n/credits';
import type { Language } from '@/i18n/language';
import { detailMessages } from '@/i18n/messages/detail';
import { exportMessages } from '@/i18n/messages/export';
import { settingsMessages } from '@/i18n/messages/settings';
import { termMessages } from '@/i18n/messages/terms';
import { translatePublished } from '@/i18n/published-words';

export type Column<Row> = [header: string, cellOf: (row: Row) => string | number | null | undefined];

/** Translates each distinct word once. */
function translatorInto(language: Language) {
  const known = new Map<string, string>();
  return (text: string | null) => {
    if (text && !known.has(text)) known.set(text, translatePublished(text, language));
    return text && known.get(text);
  };
}

/** Figures are bare numbers, with the unit in the header. One that could not be read stays as published. */
export function saleColumns(language: Language): Column<SaleFacts>[] {
  const [t, terms] = [exportMessages[language], termMessages[language]];
  const { fields, renovated } = detailMessages[language];
  const word = translatorInto(language);
  const measured = (field: keyof typeof fields, unit: keyof typeof t.units) =>
    t.withUnit(fields[field], t.units[unit]);
  const floorField = ({ type }: SaleFacts): MlitField => (type === 'condominium' ? 'Area' : 'TotalFloorArea');

  return [
    [fields.prefecture, (sale) => sale.prefecture],
    [fields.municipality, (sale) => sale.municipality],
    [fields.district, (sale) => sale.district],
    [fields.type, (sale) => sale.unread.Type ?? terms.type[sale.type]],
    [t.headers.year, (sale) => sale.periodYear],
    [t.headers.quarter, (sale) => sale.periodQuarter],
    [measured('price', 'yen'), (sale) => sale.priceYen],
    [measured('pricePerSqm', 'yen'), (sale) => sale.pricePerSqmYen],
    [measured('pricePerTsubo', 'yen'), (sale) => sale.pricePerTsuboYen],
    [
      measured('landArea', 'sqm'),
      (sale) => (sale.type === 'condominium' ? null : (sale.landAreaSqm ?? sale.unread.Area)),
    ],
    [measured('floorArea', 'sqm'), (sale) => sale.totalFloorAreaSqm ?? sale.unread[floorField(sale)]],
    [t.headers.marks, (sale) => sale.marks.map((mark) => t.marks[mark]).join('; ')],
    [fields.floorPlan, (sale) => sale.floorPlan],
    [fields.buildingYear, (sale) => sale.buildingYear ?? sale.unread.BuildingYear],
    [
      measured('age', 'years'),
      (sale) => sale.buildingYear && buildingAge(sale.periodYear, sale.buildingYear),
    ],
    [fields.structure, (sale) => word(sale.structure)],
    [
      fields.renovated,
      (sale) => (sale.renovated === 'unknown' ? sale.unread.Renovation : renovated[sale.renovated]),
    ],
    [fields.use, (sale) => word(sale.use)],
    [fields.purpose, (sale) => word(sale.purpose)],
    [fields.region, (sale) => word(sale.region)],
    [fields.landShape, (sale) => word(sale.landShape)],
    [measured('frontage', 'metres'), (sale) => sale.frontageM ?? sale.unread.Frontage],
    [fields.roadDirection, (sale) => word(sale.roadDirection)],
    [fields.roadClass, (sale) => word(sale.roadClass)],
    [measured('roadWidth', 'metres'), (sale) => sale.roadWidthM ?? sale.unread.Breadth],
    [fields.zone, (sale) => word(sale.cityPlanning)],
    [measured('coverageRatio', 'percent'), (sale) => sale.coverageRatioPct ?? sale.unread.CoverageRatio],
    [measured('floorAreaRatio', 'percent'), (sale) => sale.floorAreaRatioPct ?? sale.unread.FloorAreaRatio],
    [fields.circumstances, (sale) => word(sale.circumstances)],
    [fields.category, (sale) => terms.category[sale.category]],
    [fields.municipalityCode, (sale) => sale.municipalityCode],
    [
      t.headers.source,
      (sale) => (sale.origin === 'sample' ? settingsMessages[language].sampleCredit : MLIT_CREDIT.source),
    ],
  ];
}
