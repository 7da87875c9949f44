import { INDEX_PATH, prefectureCodeOf, readVersioned, type IndexFile } from './file-formats';
import type { GeographyReader, Municipality } from './types';

/** Every municipality in order of code, with the former wards that old records name. */
export async function readMunicipalities(read: GeographyReader): Promise<Municipality[]> {
  const { prefectures, municipalities } = await readVersioned<IndexFile>(read, INDEX_PATH);
  return municipalities.map(([code, name, romaji, [lng, lat], bounds]) => {
    const [prefecture, prefectureRomaji] = prefectures[prefectureCodeOf(code)]!;
    return { code, name, romaji, prefecture, prefectureRomaji, centre: { lat, lng }, bounds };
  });
}

/** Every code that MLIT may file rows under. */
export async function readMunicipalityCodes(read: GeographyReader): Promise<string[]> {
  return (await readMunicipalities(read)).map(({ code }) => code);
}
