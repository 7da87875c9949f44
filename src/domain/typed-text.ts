// Reads what people type. Anything that would need a guess comes back as NaN.

export const YEN_PER_MAN = 10_000;
export const YEN_PER_OKU = 100_000_000;
const MAX_NUMBER_LENGTH = 40;

/** Digits, in groups of three if they are grouped at all: `5,00` may be a slip or a decimal comma. */
const NUMBER = String.raw`(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.\d+)?`;
const PLAIN = new RegExp(`^${NUMBER}$`);
const IN_YEN = new RegExp(`^¥ ?(${NUMBER})(M)?$`);
const WITH_UNITS = new RegExp(`^(?:(${NUMBER}) ?億 ?)?(?:(${NUMBER}) ?(千)?万 ?)?(?:(${NUMBER}) ?円|円)?$`);

/** A Japanese keyboard types `、` and `。` on the comma and full stop keys. */
function fold(text: string): string {
  const trimmed = text.trim();
  if (trimmed.length > MAX_NUMBER_LENGTH) return '';
  return trimmed.normalize('NFKC').replace(/、/g, ',').replace(/。/g, '.');
}

const valueOf = (digits = '0') => Number(digits.replace(/[, ]/g, ''));

export function readTypedNumber(text: string): number {
  const folded = fold(text);
  return PLAIN.test(folded) ? valueOf(folded) : NaN;
}

/** In yen. A bare number counts in ¥10,000; `5000万`, `1.2億`, `1億2000万円` and `¥32M` mean what they say. */
export function readTypedPrice(text: string): number {
  const folded = fold(text);
  if (PLAIN.test(folded)) return Math.round(valueOf(folded) * YEN_PER_MAN);

  // Under a million, `¥5000` may well mean 5000万円.
  const [, amount, millions] = IN_YEN.exec(folded) ?? [];
  const inYen = Math.round(valueOf(amount) * (millions ? 1e6 : 1));
  if (inYen >= 1e6) return inYen;

  const [, oku, man, thousands, yen] = WITH_UNITS.exec(folded) ?? [];
  if (!oku && !man && !yen) return NaN;
  const fromMan = valueOf(man) * (thousands ? 1000 : 1) * YEN_PER_MAN;
  const overflows = (oku && fromMan + valueOf(yen) >= YEN_PER_OKU) || (man && valueOf(yen) >= YEN_PER_MAN);
  return overflows ? NaN : Math.round(valueOf(oku) * YEN_PER_OKU + fromMan + valueOf(yen));
}

/** Counts code points, so that `𠮷` is one character. */
export const characterCount = (text: string): number => Array.from(text).length;
