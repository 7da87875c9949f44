/** What one call to MLIT fetches and one cache entry holds, in both price categories. */
export interface PrefectureYear {
  /** Two digits. */
  prefecture: string;
  year: number;
}

export const TOKYO = '13';

export const prefectureYearKey = ({ prefecture, year }: PrefectureYear): string => `${prefecture}/${year}`;
