import { boolean, object } from 'yup';
import { NO_FILTER, type Filter } from '@/domain/filter';
import { FIRST_QUARTER, PRICE_CATEGORIES } from '@/domain/mlit-row';
import {
  MAX_PERIOD_QUARTERS,
  parseQuarterKey,
  periodLength,
  quarterInJapan,
  quarterKey,
  type Period,
} from '@/domain/quarter';
import { foldWidth } from '@/domain/read-field';
import { PROPERTY_TYPES } from '@/domain/transaction';
import { FLOOR_PLANS, STRUCTURES, USES, ZONES } from '@/domain/vocabulary';
import {
  because,
  choiceField,
  choicesField,
  notBelow,
  numberField,
  numberText,
  priceField,
  priceText,
  readForm,
  typedField,
} from '@/features/forms/form-rules';

const MAX_AREA_SQM = 1_000_000;
const MAX_AGE_YEARS = 200;
const MAX_ROAD_WIDTH_M = 200;

/** A filter as it is typed, or written in a link. Prices count in ¥10,000; a blank period is the latest. */
export type FilterForm = {
  [Field in Exclude<keyof Filter, 'period'>]: Filter[Field] extends number | null ? string : Filter[Field];
} & { from: string; to: string };

const isSet = (quarter: unknown): quarter is number => Number.isInteger(quarter);

const quarterField = (otherEnd: 'from' | 'to') =>
  typedField((text) => parseQuarterKey(foldWidth(text).toUpperCase()) ?? NaN, 'notAQuarter', Infinity)
    .min(FIRST_QUARTER['01'], because('beforeRecords'))
    .test(
      'past',
      because('inTheFuture'),
      (quarter) => quarter === null || quarter <= quarterInJapan(Date.now()),
    )
    .test(
      'paired',
      because('required'),
      (quarter, { parent }) => quarter === null || parent[otherEnd] !== null,
    );

const area = numberField(MAX_AREA_SQM);
const age = numberField(MAX_AGE_YEARS).integer(because('notWhole'));

const schema = object({
  category: choiceField(PRICE_CATEGORIES),
  from: quarterField('to'),
  to: quarterField('from')
    .test({ ...notBelow('from'), message: because('periodReversed') })
    .test('length', because('periodTooLong'), (to, { parent: { from } }) => {
      return !isSet(from) || !isSet(to) || periodLength({ from, to }) <= MAX_PERIOD_QUARTERS;
    }),
  types: choicesField(PROPERTY_TYPES),
  floorPlans: choicesField(FLOOR_PLANS),
  structures: choicesField(STRUCTURES),
  uses: choicesField(USES),
  zones: choicesField(ZONES),
  priceMin: priceField(),
  priceMax: priceField().test(notBelow('priceMin')),
  landAreaMin: area,
  landAreaMax: area.test(notBelow('landAreaMin')),
  floorAreaMin: area,
  floorAreaMax: area.test(notBelow('floorAreaMin')),
  ageMin: age,
  ageMax: age.test(notBelow('ageMin')),
  roadWidthMin: numberField(MAX_ROAD_WIDTH_M),
  marketOnly: boolean().typeError(because('unknownChoice')).defined(),
});

export function readFilterForm(form: FilterForm) {
  const { value, errors } = readForm(schema, form);
  if (!value) return { value, errors };
  const { from, to, ...conditions } = value;
  const filter: Filter = {
    ...NO_FILTER,
    ...conditions,
    period: isSet(from) && isSet(to) ? { from, to } : null,
  };
  return { value: filter, errors };
}

export const periodFields = (period: Period | null) =>
  period ? { from: quarterKey(period.from), to: quarterKey(period.to) } : { from: '', to: '' };

export function toFilterForm({ period, ...filter }: Filter): FilterForm {
  return {
    ...periodFields(period),
    ...filter,
    priceMin: priceText(filter.priceMin),
    priceMax: priceText(filter.priceMax),
    landAreaMin: numberText(filter.landAreaMin),
    landAreaMax: numberText(filter.landAreaMax),
    floorAreaMin: numberText(filter.floorAreaMin),
    floorAreaMax: numberText(filter.floorAreaMax),
    ageMin: numberText(filter.ageMin),
    ageMax: numberText(filter.ageMax),
    roadWidthMin: numberText(filter.roadWidthMin),
  };
}

export const BLANK_FILTER_FORM = toFilterForm(NO_FILTER);
