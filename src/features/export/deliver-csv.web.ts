/** Safari reads the address only once the person has allowed the download. */
const KEEP_ADDRESS_MS = 60_000;

export async function deliverCsv(fileName: string, pieces: string[]): Promise<void> {
  const href = URL.createObjectURL(new Blob(pieces, { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
