import { expect, test } from 'vitest';
import { characterCount, readTypedNumber, readTypedPrice } from './typed-text';

test.each([
  '5000',
  '５０００',
  '5,000',
  '５，０００',
  '５、０００',
  ' 5000 ',
  '\u30005000\n',
  '5 000',
  '5000.0',
])('%j is 5000, and as a price ¥50,000,000', (text) =>
  expect([readTypedNumber(text), readTypedPrice(text)]).toEqual([5000, 50_000_000]),
);

test.each([
  ['5000万', 50_000_000],
  ['5,000万円', 50_000_000],
  ['5千万', 50_000_000],
  ['1.2億', 120_000_000],
  ['１．２億円', 120_000_000],
  ['1億2000万円', 120_000_000],
  ['1億 2,000万 円', 120_000_000],
  ['¥148,000,000', 148_000_000],
  ['￥32M', 32_000_000],
  ['95円', 95],
  ['0.0095', 95],
])('the price %s is ¥%d', (text, yen) => expect(readTypedPrice(text)).toBe(yen));

// prettier-ignore
test.each(['abc', '-5', '5,00', '0,500', '50 00', '1.2.3', '1e3', '0x10', 'Infinity', '¥5000', '万', '円', '1億2000', '2000万1億', '1億20000万', '3000〜5000', '9'.repeat(41)])(
  '%j would need a guess, so it is refused',
  (text) => expect([readTypedNumber(text), readTypedPrice(text)]).toEqual([NaN, NaN]),
);

test('text is counted in characters, not UTF-16 units', () => expect(characterCount('𠮷野🏠')).toBe(3));
