import { createContext, use } from 'react';

export type Language = 'en' | 'ja';

export const LanguageContext = createContext<Language>('en');

export const useLanguage = (): Language => use(LanguageContext);

/** Strings in both languages. One that is missing from the Japanese fails the type check. */
export const defineMessages = <T>(messages: { en: T; ja: NoInfer<T> }): Record<Language, T> => messages;

export const useMessages = <T>(messages: Record<Language, T>): T => messages[useLanguage()];
