import type { District, Municipality } from '@/geography/types';
import { formats } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

export const placeName = (
  place: Pick<District | Municipality, 'name' | 'romaji'>,
  language: Language,
): string => formats[language].place(place) || commonMessages[language].unnamedDistrict;
