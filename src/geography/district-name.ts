import { COMMON_FORMS } from './character-variants';

const KANJI_DIGITS = '〇一二三四五六七八九';
/** One well-formed number, so that 与一一丁目 keeps its 与一. */
export const NUMBER =
  '(?:[0-9０-９]+|[一二三四五六七八九]〇|[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])';
const CHOME = new RegExp(`${NUMBER}丁目[東西南北]?$`);
const VARIANT_OR_SEPARATOR = new RegExp(`[${[...COMMON_FORMS.keys()].join('')}\\s・,、]`, 'gu');
const OAZA = /大字|小字|字/g;

/** A town's name as MLIT gives it: without its 丁目. One that is only a 丁目 stays whole. */
export function withoutChome(name: string): string {
  const town = name.replace(CHOME, '');
  return withoutOaza(town) ? town : name;
}

/** Without 大字 and 字, which one source writes and another leaves out. */
export const withoutOaza = (name: string): string => name.replace(OAZA, '');

/** Without a reading or a surveyor's note in brackets, which are not always closed: 若松（一）, 宇野気（大橋. */
export const withoutNotes = (name: string): string => name.replace(/[(（][^)）]*[)）]?/g, '').trim();

/** False for the ways in which MLIT and the gazetteer say that an address has no district. */
export const isDistrictName = (name: string): boolean => !/^\s*([(（]大字なし[)）])?\s*$/.test(name);

const digitOf = (kanji: string) => String(KANJI_DIGITS.indexOf(kanji));

/**
 * One form for all spellings of a name, to compare by and never to show: widths, spaces, numerals
 * (十一, 一一, １１), old kanji (鷄, 鶏) and linking kana (ヶ, ケ, が).
 */
export function foldName(name: string): string {
  const folded = name
    .normalize('NFKC')
    .replace(VARIANT_OR_SEPARATOR, (found) => COMMON_FORMS.get(found) ?? '');
  if (!/[〇一二三四五六七八九十]/.test(folded)) return folded;
  return folded
    .replace(/([二三四五六七八九])?十([一二三四五六七八九])?/g, (_, tens = '一', ones = '〇') => tens + ones)
    .replace(/[〇一二三四五六七八九]/g, digitOf);
}

/** Alike for the spellings of one name, with or without 大字. */
export const looseName = (name: string): string => withoutOaza(foldName(name));
