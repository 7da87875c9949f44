import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toKatakana, toRomaji } from 'wanakana';
import { soundKey, writtenKey } from './name-keys';

test.each([
  ['とうきょう', 'トーキョー', 'Tokyo', 'Toukyou', 'Tookyoo', 'Tohkyoh'],
  ['しんばし', 'Shimbashi', 'Shinbashi', 'sinbasi', 'sinnbasi'],
  ['はっちょうぼり', 'Hatchobori', 'Hacchoubori', 'hattyoubori'],
  ['ふちゅう', 'Fuchu', 'hutyuu'],
  ['しんおおさか', 'Shin-Osaka', "Shin'osaka", 'shin osaka'],
  ['ぬまづ', 'Numazu', 'numadu', 'Numadzu'],
])('the ways to spell out %s share a key', (...spellings) => {
  expect(new Set(spellings.map(soundKey)).size).toBe(1);
});

test.each([
  ['自由が丘', '自由ヶ丘', '自由ケ丘', '大字自由ガ丘'],
  ['北二十四条', '北24条', '北２４条'],
  ['四ツ谷', '四谷'],
  ['丸の内', '丸ノ内', '丸之内'],
])('the ways to write %s share a key', (...spellings) => {
  expect(new Set(spellings.map(writtenKey)).size).toBe(1);
});

test('different names keep different keys', () => {
  expect(new Set(['Ota', 'Oda', 'Ohara', 'Oara', 'Shuto', 'Futo'].map(soundKey)).size).toBe(6);
  expect(new Set(['北一条', '北十一条', 'つくば', 'くば'].map(writtenKey)).size).toBe(4);
});

test('a reading has one key in any script, and typing more only adds to it', () => {
  const kana = fc.array(fc.constantFrom(...'あいうえおかしちつふのばまやんじ', 'きょ', 'しゅ'), {
    minLength: 1,
  });
  fc.assert(
    fc.property(kana, kana, (start, end) => {
      const whole = [...start, ...end].join('');
      expect(soundKey(toKatakana(whole))).toBe(soundKey(whole));
      expect(soundKey(toRomaji(whole))).toBe(soundKey(whole));
      expect(soundKey(whole).startsWith(soundKey(start.join('')))).toBe(true);
    }),
  );
});
