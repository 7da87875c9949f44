import { group } from 'd3-array';
import { prefectureCodeOf } from '@/geography/file-formats';
import { currentMunicipalityCode, NEW_WARDS } from '@/geography/ward-changes';
import { readCensusCodes, readTownRows, type SourceName, type TownRow } from './sources';

export interface SourceMunicipality extends SourceName {
  code: string;
  prefecture: SourceName;
  /** The census files that hold its ground: its own, or those of the wards that it replaced. */
  censusCodes: string[];
  townRows: TownRow[];
}

/** These have no named towns, so the gazetteer, which names all the others, has no row for them. */
const WITHOUT_TOWNS: Record<string, SourceName> = {
  '13362': { name: '利島村', kana: 'トシマムラ', romaji: 'TOSHIMA MURA' },
  '43506': { name: '球磨郡湯前町', kana: 'クマグンユノマエマチ', romaji: 'KUMA GUN YUNOMAE MACHI' },
};

/** Every municipality in order of code, former wards included. Land that belongs to none is left out. */
export async function readSourceMunicipalities(
  sourceDir: string,
  prefectures?: readonly string[],
): Promise<SourceMunicipality[]> {
  const rows = await readTownRows(sourceDir, prefectures);
  const prefectureNames = new Map(
    rows.map((row) => [prefectureCodeOf(row.municipalityCode), row.prefecture]),
  );
  const rowsThen = group(rows, (row) => row.municipalityCode);
  const rowsNow = group(rows, (row) => currentMunicipalityCode(row.municipalityCode, row.town.name));

  const inCensus = (await readCensusCodes(sourceDir, prefectures)).flatMap((code) => {
    const townRows = rowsThen.get(code) ?? [];
    const name = townRows[0]?.municipality ?? WITHOUT_TOWNS[code];
    return name ? [{ ...name, code, censusCodes: [code], townRows }] : [];
  });
  const newer = NEW_WARDS.flatMap((ward) => {
    const townRows = rowsNow.get(ward.code);
    if (!townRows) return [];
    return [{ ...ward, censusCodes: [...new Set(townRows.map((row) => row.municipalityCode))], townRows }];
  });
  return [...inCensus, ...newer]
    .map((each) => ({ ...each, prefecture: prefectureNames.get(prefectureCodeOf(each.code))! }))
    .sort((a, b) => Number(a.code) - Number(b.code));
}
