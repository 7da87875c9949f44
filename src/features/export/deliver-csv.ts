import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const PIECES_PER_WRITE = 40;

/** Offers the file in the share sheet. It stays until the next export, as the app that takes it may read it late. */
export async function deliverCsv(fileName: string, pieces: string[]): Promise<void> {
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, fileName);
  file.create();
  for (let start = 0; start < pieces.length; start += PIECES_PER_WRITE) {
    await file.write(pieces.slice(start, start + PIECES_PER_WRITE).join(''), { append: true });
  }
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
