import { formats } from './format';
import type { Language } from './language';
import { commonMessages } from './messages/common';

/** A district or a municipality as it is shown, also where the sales name none. */
export const placeName = (place: { name: string; romaji: string | null }, language: Language): string =>
  formats[language].place(place) || commonMessages[language].unnamedDistrict;
