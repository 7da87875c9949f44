const CHOME = /[0-9０-９〇一二三四五六七八九十]+丁目$/;

/** A town's name as MLIT gives it: without its 丁目. */
export const withoutChome = (name: string): string => name.replace(CHOME, '') || name;
