import { toRomaji } from 'wanakana';

/** As the gazetteer writes it: capitals, with no long vowels. */
export const romanise = (kana: string): string =>
  toRomaji(kana.replaceAll('ー', '')).replace(/o[ou]/g, 'o').replaceAll('uu', 'u').toUpperCase();
