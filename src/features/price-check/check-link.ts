import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { PriceQuestion } from '@/domain/price-question';
import { formLink } from '@/features/links/form-link';
import type { LinkPart } from '@/features/links/link-part';
import { BLANK_QUESTION, readCheckForm, toCheckForm } from './check-form';

/** A link's prices count in ¥10,000, so its name for one does not say yen. */
function toLinkForm(question: PriceQuestion) {
  const { askingPriceYen: askingPrice, ...form } = toCheckForm(question, 'sqm');
  return { ...form, askingPrice };
}

export const checkLink = (draft: PriceQuestion, onRead: (linked: PriceQuestion) => void): LinkPart =>
  formLink({
    form: toLinkForm(draft),
    defaults: toLinkForm(BLANK_QUESTION),
    read: ({ askingPrice, ...form }) => readCheckForm({ ...form, askingPriceYen: askingPrice }, 'sqm'),
    onRead,
  });

const givenFields = (question: PriceQuestion) =>
  Object.entries(toLinkForm(question)).filter(([, text]) => text !== '');

export const checkHref = (question: PriceQuestion) => ({
  pathname: '/check',
  params: Object.fromEntries(givenFields(question)),
});

/** The same for the same question, however it was typed. Saved checks are stored under it, so it must not change. */
export const checkId = (question: PriceQuestion): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(givenFields(question).sort()))));
