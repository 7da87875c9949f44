export const capitalised = (text: string): string =>
  text.toLowerCase().replace(/(^| )[a-z]/g, (start) => start.toUpperCase());

/** `SAPPORO SHI CHUO KU` gives `Sapporo-shi Chuo-ku`. */
export const municipalityRomaji = (source: string): string | null =>
  capitalised(source.replace(/(\S+) (SHI|KU|GUN|CHO|MACHI|MURA|SON)\b/g, '$1-$2')) || null;

/** `TOKYO TO` gives `Tokyo`. */
export const prefectureRomaji = (source: string): string => capitalised(source.replace(/ (TO|FU|KEN)$/, ''));

/** More letters than two kanji can be read with, in two words. */
const TOO_LONG_FOR_TWO_KANJI = 11;

/**
 * The gazetteer's readings come from postal addresses, and some run on past the town: 平良 has
 * `HIRARA IKEMA`, 湯田 has `YUDA19-CHIWARI`.
 */
function cutToName(name: string, reading: string): string {
  const hasNumber = /[\d０-９一二三四五六七八九十]/.test(name);
  const text = reading
    .replace(/\S*BAAI$/, '')
    .replace(hasNumber ? /\..*/ : /( \S*|)[\d.].*/, '')
    .trim();
  const firstWord = text.split(' ')[0]!;
  if (/^[^町]+町$/.test(name) && /(CHO|MACHI)$/.test(firstWord)) return firstWord;
  if (name.endsWith('町')) return /.+(CHO|MACHI)/.exec(text)?.[0] ?? text;
  return name.length === 1 || (name.length === 2 && text.length >= TOO_LONG_FOR_TWO_KANJI) ? firstWord : text;
}

/** From the reading of one of the town's rows: 豊玉北 and `TOYOTAMAKITA 6` give `Toyotamakita`. */
export function townRomaji(name: string, source: string): string | null {
  const spaced = cutToName(name, source.replace(/\s*\d*$/, '').trim())
    .replace(/([A-Z])(\d)/g, '$1 $2')
    .replace(/-JO(?=[A-Z])/, '-JO ');
  return capitalised(spaced.replace(/\s+/g, ' ')) || null;
}
