const LONG_VOWEL = /[āīūēōâîûêô]/g;
const POSTCODE = /(^|\D)\d{3} ?\d{4}(?!\d)/g;
const PUNCTUATION = /[^\p{L}\p{N}]+/gu;
const LABEL = /^ *(日本国? |住所|所在地)/;
/** English words around a name. A county goes whole, since its towns are found without it. */
const ENGLISH = / (japan|prefecture|pref|metropolis|city|ward|town|village)\b|[a-z]+ (district|county)\b/g;
/** Words that English signs translate. */
const TRANSLATED: Record<string, string> = { airport: 'kuko', park: 'koen', university: 'daigaku' };

/** Lower-case words of one width, with single spaces, and without the parts of an address that name no place. */
export const cleanQuery = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(LONG_VOWEL, (vowel) => vowel.normalize('NFD').charAt(0))
    .replace(/(\d)ー/g, '$1 ')
    .replace(PUNCTUATION, ' ')
    .replace(POSTCODE, '$1 ')
    .replace(LABEL, '')
    .replace(ENGLISH, ' ')
    .replace(/ (airport|park|university)\b/g, (_, word: string) => ` ${TRANSLATED[word]}`)
    .replace(/ +/g, ' ')
    .trim();
