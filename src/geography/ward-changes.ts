/** Hamamatsu's three wards since 2024. The census and the gazetteer still have the seven before them. */
export const NEW_WARDS = [
  { code: '22138', name: '浜松市中央区', kana: 'ハママツシチュウオウク', romaji: 'HAMAMATSU SHI CHUO KU' },
  { code: '22139', name: '浜松市浜名区', kana: 'ハママツシハマナク', romaji: 'HAMAMATSU SHI HAMANA KU' },
  { code: '22140', name: '浜松市天竜区', kana: 'ハママツシテンリュウク', romaji: 'HAMAMATSU SHI TENRYU KU' },
] as const;

const SUCCESSORS = new Map([
  ['22131', '22138'],
  ['22132', '22138'],
  ['22133', '22138'],
  ['22134', '22138'],
  ['22135', '22139'],
  ['22136', '22139'],
  ['22137', '22140'],
]);

/** Kita-ku was divided: its Mikatahara area went to Chuo-ku. */
const DIVIDED_WARD = {
  from: '22135',
  to: '22138',
  towns: ['初生町', '三方原町', '東三方町', '豊岡町', '三幸町', '大原町', '根洗町'],
};

export const isFormerWard = (code: string): boolean => SUCCESSORS.has(code);

/** The code of the municipality that a district is in today, given the code that it was filed under. */
export function currentMunicipalityCode(code: string, districtName: string): string {
  if (code === DIVIDED_WARD.from && DIVIDED_WARD.towns.includes(districtName.trim())) return DIVIDED_WARD.to;
  return SUCCESSORS.get(code) ?? code;
}
