import { array, number, string, ValidationError, type Schema } from 'yup';
import { characterCount, readTypedNumber, readTypedPrice, YEN_PER_MAN } from '@/domain/typed-text';
import type { InputError } from '@/i18n/messages/input-errors';

// Yup rules for what people type. Their messages are keys of `inputErrorMessages`.

/** Above the dearest sale on record. */
const MAX_PRICE_YEN = 300_000_000_000;
const MAX_NAME_CHARACTERS = 40;

export const because = (error: InputError): string => error;

export function typedField(read: (text: string) => number, unreadable: InputError, max: number) {
  return number()
    .transform((_, text: string) => (text.trim() === '' ? null : read(text)))
    .typeError(because(unreadable))
    .max(max, because('tooLarge'))
    .nullable()
    .defined();
}

/** Blank is `null`. */
export const numberField = (max: number) => typedField(readTypedNumber, 'notANumber', max);

/** Gives yen. Blank is `null`. */
export const priceField = () => typedField(readTypedPrice, 'notAPrice', MAX_PRICE_YEN);

/** What `numberField` and `priceField` read back as the same value. */
export const numberText = (value: number | null): string => (value === null ? '' : String(value));
export const priceText = (yen: number | null): string => numberText(yen && yen / YEN_PER_MAN);

/** For a maximum: it may not be below the sibling field `minName`. */
export const notBelow = (minName: string) => ({
  name: 'not-below',
  message: because('minAboveMax'),
  test: (max: number | null, { parent }: { parent: Record<string, number | null> }) =>
    max === null || !((parent[minName] ?? 0) > max),
});

export const choiceField = <T extends string>(options: readonly T[]) =>
  string<T>().oneOf(options, because('unknownChoice')).defined();

export const choicesField = <T extends string>(options: readonly T[]) =>
  array(choiceField(options)).defined();

export const nameField = string()
  .trim()
  .required(because('required'))
  .test('length', because('nameTooLong'), (name) => characterCount(name) <= MAX_NAME_CHARACTERS);

/** By field; a schema of a single value uses the key `''`. */
export type FormErrors = Partial<Record<string, InputError>>;

/** The form's clean value, or `null` with the first error of each field. */
export function readForm<T>(schema: Schema<T>, form: unknown): { value: T | null; errors: FormErrors } {
  try {
    return { value: schema.validateSync(form, { abortEarly: false }), errors: {} };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const errors: FormErrors = {};
    for (const { path = '', message } of error.inner)
      errors[path.replace(/\[.*/, '')] ??= message as InputError;
    return { value: null, errors };
  }
}
