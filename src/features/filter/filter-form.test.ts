import { expect, test } from 'vitest';
import { NO_FILTER } from '@/domain/filter';
import { quarterOf } from '@/domain/quarter';
import { nameField, readForm } from '@/features/forms/form-rules';
import { formLink } from '@/features/links/form-link';
import { BLANK_FILTER_FORM, readFilterForm, toFilterForm } from './filter-form';

const read = (fields) => readFilterForm({ ...BLANK_FILTER_FORM, ...fields });
const linkOf = (filter, onRead) =>
  formLink({ form: toFilterForm(filter), defaults: BLANK_FILTER_FORM, read: readFilterForm, onRead });

function openLink(params) {
  let filter;
  const ignored = linkOf(NO_FILTER, (linked) => (filter = linked)).apply(params);
  return { filter, ignored };
}

test('a blank form is no filter', () => expect(read({}).value).toEqual(NO_FILTER));

test('a period may be one quarter or twenty, and a minimum may equal its maximum', () => {
  expect(read({ from: '2024Q2', to: '2024Q2', priceMin: '1.2億', priceMax: '１２，０００' }).errors).toEqual(
    {},
  );
  expect(read({ from: '2021Q2', to: '2026Q1' }).errors).toEqual({});
});

test.each([
  [{ priceMin: '5000', priceMax: '3000' }, { priceMax: 'minAboveMax' }],
  [{ landAreaMin: '2', landAreaMax: '1' }, { landAreaMax: 'minAboveMax' }],
  [{ floorAreaMin: '2', floorAreaMax: '1' }, { floorAreaMax: 'minAboveMax' }],
  [{ ageMin: '1', ageMax: '0' }, { ageMax: 'minAboveMax' }],
  [{ priceMin: 'cheap', priceMax: '3000' }, { priceMin: 'notAPrice' }],
  [{ priceMax: '50000000' }, { priceMax: 'tooLarge' }],
  [
    { ageMax: '2.5', landAreaMin: '50万' },
    { ageMax: 'notWhole', landAreaMin: 'notANumber' },
  ],
  [{ from: '2024Q3', to: '2024Q2' }, { to: 'periodReversed' }],
  [{ from: '2021Q1', to: '2026Q1' }, { to: 'periodTooLong' }],
  [{ from: '2005Q2', to: '2006Q1' }, { from: 'beforeRecords' }],
  [
    { from: '2998Q1', to: '2999Q1' },
    { from: 'inTheFuture', to: 'inTheFuture' },
  ],
])('%j gives %j and no filter', (fields, errors) => expect(read(fields)).toEqual({ value: null, errors }));

test('every field comes back from its link', () => {
  const filter = {
    category: '02',
    period: { from: quarterOf(2022, 1), to: quarterOf(2024, 4) },
    ...{
      types: ['condominium', 'land'],
      floorPlans: ['4LDK+'],
      structures: ['rc'],
      uses: ['home'],
      zones: ['commercial'],
    },
    ...{ priceMin: 95, priceMax: 120_000_000, ageMin: 0, ageMax: 20, roadWidthMin: 5.5, marketOnly: true },
    ...{ landAreaMin: 1, landAreaMax: 2, floorAreaMin: 3, floorAreaMax: 4 },
  };
  expect(openLink(linkOf(filter).params)).toEqual({ filter, ignored: [] });
});

test("a link's broken parts are named and left out, and the rest is kept", () => {
  const params = {
    from: '2024Q9',
    to: '2025Q1',
    priceMax: '9'.repeat(400),
    structures: 'rc,straw',
    marketOnly: 'maybe',
    types: 'land',
  };
  const { filter, ignored } = openLink(params);
  expect(filter).toEqual({ ...NO_FILTER, types: ['land'] });
  expect(ignored.sort()).toEqual(['from', 'marketOnly', 'priceMax', 'structures', 'to']);
});

test('a name is 1 to 40 characters, however many UTF-16 units they take', () => {
  const errorOf = (name) => readForm(nameField, name).errors[''];
  expect([' ', '𠮷'.repeat(40), '𠮷'.repeat(41)].map(errorOf)).toEqual([
    'required',
    undefined,
    'nameTooLong',
  ]);
});
