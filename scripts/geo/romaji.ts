const capitalised = (text: string) => text.replace(/(^| )[a-z]/g, (start) => start.toUpperCase());

/** `SAPPORO SHI CHUO KU` gives `Sapporo-shi Chuo-ku`. */
export const municipalityRomaji = (source: string): string | null =>
  capitalised(source.toLowerCase().replace(/(\S+) (shi|ku|gun|cho|machi|mura|son)\b/g, '$1-$2')) || null;

/** `TOKYO TO` gives `Tokyo`. */
export const prefectureRomaji = (source: string): string =>
  capitalised(source.toLowerCase().replace(/ (to|fu|ken)$/, ''));

/** `TOYOTAMAKITA 6`, the reading of a 丁目, gives `Toyotamakita`. */
export const townRomaji = (source: string): string | null =>
  capitalised(source.toLowerCase().replace(/ ?\d+$/, '')) || null;
