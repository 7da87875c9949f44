import { GEOGRAPHY_VERSION, INDEX_PATH, prefectureCodeOf, type IndexFile } from '@/geography/file-formats';
import { writeGeodata } from '../../scripts/geo/write-geodata';

/** A geography of nothing but municipality codes, which is all that the proxy reads of one. */
export function writeCodeIndex(geoDir: string, codes: readonly string[]): Promise<void> {
  const index: IndexFile = {
    version: GEOGRAPHY_VERSION,
    prefectures: Object.fromEntries(codes.map((code) => [prefectureCodeOf(code), ['県', 'Ken']])),
    municipalities: codes.map((code) => [code, `${code}市`, null, [0, 0], [0, 0, 0, 0]]),
  };
  return writeGeodata(geoDir, INDEX_PATH, index);
}
