import type { CsvFile } from './csv-file';

/** Safari reads the address only once the person has allowed the download. */
const KEEP_ADDRESS_MS = 60_000;

export function createCsvFile(name: string): CsvFile {
  // A blob for each piece: encoding a large file's text all at once would freeze the page.
  const pieces: Blob[] = [];
  return {
    append: (text) => void pieces.push(new Blob([text])),
    async deliver() {
      const href = URL.createObjectURL(new Blob(pieces, { type: 'text/csv;charset=utf-8' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
    },
  };
}
