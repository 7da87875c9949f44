import { boolean, object, string, type ObjectSchema } from 'yup';
import {
  LAND_SHAPES,
  NOTHING_GIVEN,
  QUESTION_FIELDS,
  ROAD_KINDS,
  type PriceQuestion,
  type RequiredField,
} from '@/domain/price-question';
import { quarterInJapan, yearOf } from '@/domain/quarter';
import { PROPERTY_TYPES, type KnownPropertyType } from '@/domain/transaction';
import { readTypedPrice } from '@/domain/typed-text';
import type { AreaUnit } from '@/domain/unit-price';
import { FLOOR_PLANS, STRUCTURES, ZONES } from '@/domain/vocabulary';
import {
  because,
  choiceField,
  numberField,
  priceText,
  readForm,
  typedField,
} from '@/features/forms/form-rules';
import { areaText, readTypedArea, readTypedYear } from './read-listing';

const MAX_AREA_SQM = 100_000;
/** Low enough to catch a price typed in yen where ¥10,000 was asked for. */
const MAX_ASKING_YEN = 20_000_000_000;
const MAX_LENGTH_M = 200;
const MAX_RATIO_PCT = 2000;
const MAX_DISTRICT_LENGTH = 60;
const EARLIEST_YEAR = 1800;
/** Flats are sold before they are finished. */
const MOST_YEARS_AHEAD = 5;

/** A question as it is typed, or written in a link. Prices count in ¥10,000, and a link's areas in m². */
export type CheckForm = Record<keyof PriceQuestion, string>;
type Detail = keyof typeof NOTHING_GIVEN;

export const thisYear = (): number => yearOf(quarterInJapan(Date.now()));

const blankAsNull = (value: unknown, text: string) => (text === '' ? null : value);
const optionalChoice = <T extends string>(options: readonly T[]) =>
  choiceField(options).transform(blankAsNull).nullable();
const aboveZero = (field: ReturnType<typeof numberField>) => field.positive(because('notANumber'));

function schemaIn(unit: AreaUnit): ObjectSchema<PriceQuestion> {
  const area = aboveZero(typedField((text) => readTypedArea(text, unit), 'notANumber', MAX_AREA_SQM));
  return object({
    municipalityCode: string()
      .matches(/^(\d{5})?$/, because('unknownChoice'))
      .defined(),
    district: string().trim().max(MAX_DISTRICT_LENGTH, because('unknownChoice')).defined(),
    type: choiceField(PROPERTY_TYPES),
    landAreaSqm: area,
    floorAreaSqm: area,
    buildingYear: typedField(readTypedYear, 'notANumber', Infinity)
      .min(EARLIEST_YEAR, because('notANumber'))
      .test('built', because('inTheFuture'), (year) => (year ?? 0) <= thisYear() + MOST_YEARS_AHEAD),
    askingPriceYen: typedField(readTypedPrice, 'notAPrice', MAX_ASKING_YEN).positive(because('notAPrice')),
    structure: optionalChoice(STRUCTURES),
    renovated: boolean().transform(blankAsNull).typeError(because('unknownChoice')).nullable().defined(),
    floorPlan: optionalChoice(FLOOR_PLANS),
    zone: optionalChoice(ZONES),
    floorAreaRatioPct: aboveZero(numberField(MAX_RATIO_PCT)),
    roadKind: optionalChoice(ROAD_KINDS),
    roadWidthM: aboveZero(numberField(MAX_LENGTH_M)),
    frontageM: aboveZero(numberField(MAX_LENGTH_M)),
    landShape: optionalChoice(LAND_SHAPES),
  });
}

const SCHEMAS = { sqm: schemaIn('sqm'), tsubo: schemaIn('tsubo') };

export const BLANK_QUESTION: PriceQuestion = {
  municipalityCode: '',
  district: '',
  type: 'condominium',
  ...NOTHING_GIVEN,
};

export const readCheckForm = (form: CheckForm, unit: AreaUnit) => readForm(SCHEMAS[unit], form);

export function toCheckForm(question: PriceQuestion, unit: AreaUnit): CheckForm {
  const fields = Object.entries({ ...BLANK_QUESTION, ...question });
  return {
    ...(Object.fromEntries(fields.map(([name, value]) => [name, String(value ?? '')])) as CheckForm),
    landAreaSqm: areaText(question.landAreaSqm, unit),
    floorAreaSqm: areaText(question.floorAreaSqm, unit),
    askingPriceYen: priceText(question.askingPriceYen),
  };
}

function isAsked(detail: Detail, type: KnownPropertyType): boolean {
  const { required, optional } = QUESTION_FIELDS[type];
  return detail === 'askingPriceYen' ? required.length > 0 : [...required, ...optional].includes(detail);
}

/** The question so far: without the fields that are wrong, or that its type does not ask. */
export function readDraft(form: CheckForm, unit: AreaUnit) {
  const blanks = (names: string[]) => Object.fromEntries(names.map((name) => [name, '']));
  const details = Object.keys(NOTHING_GIVEN) as Detail[];
  const asked = {
    ...form,
    ...blanks(details.filter((name) => !isAsked(name, form.type as KnownPropertyType))),
  };
  const { value, errors } = readCheckForm(asked, unit);
  return { errors, draft: value ?? readCheckForm({ ...asked, ...blanks(Object.keys(errors)) }, unit).value! };
}

export function missingFrom(draft: PriceQuestion): ('district' | RequiredField)[] {
  const missing = QUESTION_FIELDS[draft.type].required.filter((field) => draft[field] === null);
  return draft.municipalityCode && draft.district ? missing : ['district', ...missing];
}
