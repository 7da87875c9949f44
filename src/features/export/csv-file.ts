import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface CsvFile {
  append: (text: string) => void;
  /** Hands the finished file to the person. */
  deliver: () => Promise<void>;
}

/** The file stays until the next export, as the app that it is shared with may read it late. */
export function createCsvFile(name: string): CsvFile {
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  return {
    append: (text) => file.writeSync(text, { append: true }),
    deliver: () => shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  };
}
