import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { PriceQuestion } from '@/domain/price-question';
import { formLink } from '@/features/links/form-link';
import type { LinkPart } from '@/features/links/link-part';
import { BLANK_QUESTION, readCheckForm, toCheckForm } from './check-form';

export const checkLink = (draft: PriceQuestion, onRead: (linked: PriceQuestion) => void): LinkPart =>
  formLink({
    form: toCheckForm(draft, 'sqm'),
    defaults: toCheckForm(BLANK_QUESTION, 'sqm'),
    read: (form) => readCheckForm(form, 'sqm'),
    onRead,
  });

const givenFields = (question: PriceQuestion) =>
  Object.entries(toCheckForm(question, 'sqm')).filter(([, text]) => text !== '');

export const checkHref = (question: PriceQuestion) => ({
  pathname: '/check',
  params: Object.fromEntries(givenFields(question)),
});

/** The same for the same question, however it was typed. Saved checks are stored under it, so it must not change. */
export const checkId = (question: PriceQuestion): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(givenFields(question).sort()))));
