import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_QUESTION, missingFrom, readDraft, toCheckForm } from './check-form';
import { checkHref, checkId, checkLink } from './check-link';

const FLAT = {
  ...BLANK_QUESTION,
  municipalityCode: '13120',
  district: '豊玉北',
  floorAreaSqm: 70,
  buildingYear: 2005,
};
const typed = (fields, unit = 'sqm') => readDraft({ ...toCheckForm(FLAT, unit), ...fields }, unit);

function follow(params) {
  let question;
  const ignored = checkLink(BLANK_QUESTION, (linked) => (question = linked)).apply(params);
  return { question, ignored };
}

test.each([
  [
    'buildingYear',
    [
      '２００５',
      ' 2005年 ',
      '平成17年',
      '平成１７',
      'H17',
      'ｈ１７年',
      '2005年3月築',
      '2005/03',
      '平成17年12月',
    ],
    2005,
  ],
  ['buildingYear', ['令和元年', 'R1'], 2019],
  ['floorAreaSqm', ['70.25', '７０．２５', '70.25㎡', '70.25 m²', '70.25平米'], 70.25],
  ['floorAreaSqm', ['20坪', '20 tsubo'], 66.12],
  ['askingPriceYen', ['5000', '５，０００', '5000万', '5,000万円', '0.5億'], 50_000_000],
])('%s reads each of %j as %d', (field, texts, value) => {
  for (const text of texts)
    expect(typed({ [field]: text }), text).toEqual({ errors: {}, draft: { ...FLAT, [field]: value } });
});

test.each([
  ['buildingYear', ['17', '築20年', '20005', '2005/13', '1200', '2999']],
  ['floorAreaSqm', ['0', '0.001', '-70', '7,0', '70帖', '坪', '1e3', '9'.repeat(5000)]],
  ['askingPriceYen', ['0', '50000000', '五千万']],
])('%s refuses each of %j, and keeps the rest of the question', (field, texts) => {
  for (const text of texts) {
    const { draft, errors } = typed({ [field]: text });
    expect(Object.keys(errors), text).toEqual([field]);
    expect(draft).toEqual({ ...FLAT, [field]: null });
  }
});

test('a bare area counts in the chosen unit, and one with a unit means what it says', () => {
  expect(typed({ floorAreaSqm: '20' }, 'tsubo').draft.floorAreaSqm).toBe(66.12);
  expect(typed({ floorAreaSqm: '70㎡' }, 'tsubo').draft.floorAreaSqm).toBe(70);
});

test('fields that the type does not ask are neither read nor faulted', () => {
  const { draft, errors } = typed({ type: 'land', buildingYear: 'old', floorPlan: '3LDK' });
  expect(errors).toEqual({});
  expect(draft).toEqual({ ...FLAT, type: 'land', floorAreaSqm: null, buildingYear: null });
  expect(missingFrom(draft)).toEqual(['landAreaSqm']);
});

test('a question comes through its link, and the form in either unit, as the same saved check', () => {
  const details = fc.record({
    district: fc.constantFrom('豊玉北', '霞ヶ関', 'a&b=c,d'),
    floorAreaSqm: fc.integer({ min: 1, max: 500_000 }).map((hundredths) => hundredths / 100),
    askingPriceYen: fc.option(fc.integer({ min: 1, max: 2_000_000_000 })),
    renovated: fc.option(fc.boolean()),
    floorPlan: fc.constantFrom(null, '4LDK+'),
  });
  fc.assert(
    fc.property(details, fc.constantFrom('sqm', 'tsubo'), (given, unit) => {
      const sent = { ...FLAT, ...given };
      const { draft } = readDraft(toCheckForm(follow(checkHref(sent).params).question, unit), unit);
      expect(draft).toEqual(sent);
      expect(checkId(draft)).toBe(checkId(sent));
    }),
  );
});

test('a link names the parameters that it cannot use, and keeps the others', () => {
  const { question, ignored } = follow({
    ...checkHref(FLAT).params,
    type: 'castle',
    zone: 'x',
    renovated: 'maybe',
  });
  expect(ignored).toEqual(['type', 'renovated', 'zone']);
  expect(question).toEqual(FLAT);
});

test('a check keeps the id that it was saved under', () => {
  expect(checkId(FLAT)).toBe('4daf4a8aa0d60b9e61129f3695b712a9223e39be3c6228ea97c97ddfe8a19c15');
  expect(checkId({ ...FLAT, askingPriceYen: 1 })).not.toBe(checkId(FLAT));
});
