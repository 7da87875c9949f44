import { toKatakana, toRomaji } from 'wanakana';
import { foldName, withoutOaza } from '../district-name';

// A key is the one form that all spellings of a name share. The key of a name's beginning begins its key.

const HIRAGANA = /[ぁ-ゖ]+/g;
const KANA = /[ぁ-ゖァ-ヶー]+/g;
/** As in 市ヶ谷, 三ノ宮 and 四ツ谷, which are also written without. */
const LINKING_KANA = /([^ァ-ヶー])[ケノツ](?![ァ-ヶー])/g;

// prettier-ignore
const HEPBURN: Record<string, string> = {
  si: 'shi', ti: 'chi', tu: 'tsu', hu: 'fu', zi: 'ji', di: 'ji', du: 'zu', dzu: 'zu',
  sy: 'sh', ty: 'ch', cy: 'ch', zy: 'j', jy: 'j', cch: 'tch', mb: 'nb', mp: 'np', mm: 'nm',
};
/** `sh` and `ch` are matched so that their `h` is passed over. */
const OTHER_SPELLING = new RegExp([...Object.keys(HEPBURN), 'sh', 'ch'].join('|'), 'g');

/** True for kana and romaji. */
export const isSpelledOut = (text: string): boolean => !/[^ -~ぁ-ゖァ-ヶー]/.test(text);

/** For a name as it is written: `自由が丘`, `自由ヶ丘` and `大字自由ケ丘` share one. */
export function writtenKey(name: string): string {
  const katakana = name.replace(HIRAGANA, (run) => toKatakana(run, { passRomaji: true }));
  return foldName(withoutOaza(katakana)).replace(LINKING_KANA, '$1').toLowerCase();
}

/** For a reading: `とうきょう`, `Tokyo`, `Toukyou` and `Tohkyoh` share one. */
export const soundKey = (reading: string): string =>
  reading
    .replace(KANA, (run) => toRomaji(run.replace(/[ヶゖ]/g, 'が')))
    .toLowerCase()
    .replace(/oh(?![aiueoy])/g, 'o')
    .replace(/[^a-z0-9]/g, '')
    .replace(OTHER_SPELLING, (spelling) => HEPBURN[spelling] ?? spelling)
    .replace(/(o)[ou]+|(e)[ei]+|([aiun])\3+/g, '$1$2$3');

/** What typed text may stand for. Kana can be a reading, or the way a name is written (`ひばりが`). */
export function keysOf(text: string): string[] {
  const written = writtenKey(text);
  const sound = isSpelledOut(text) ? soundKey(text) : '';
  return (sound === written ? [sound] : [sound, written]).filter(Boolean);
}

export const isSoundKey = (key: string): boolean => /^[a-z0-9]+$/.test(key);

/** Roughly how many letters of romaji one character of a key is worth. */
export const lettersPerCharacter = (key: string): number => (isSoundKey(key) ? 1 : isSpelledOut(key) ? 2 : 5);
