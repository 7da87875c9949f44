import type { Page } from '@playwright/test';
import type { MlitRow } from '@/domain/mlit-row';
import { quarterNumberOf, yearOf } from '@/domain/quarter';
import type { RowsOf } from '../../../dev/mlit-stand-in';
import { sampleNewestQuarter } from '../../../dev/sample/transactions';

/** The map over the sample's Nerima, with that ward searched. */
export const NERIMA_SEARCHED = '/?lat=35.745&lng=139.62&zoom=14&municipalities=13120';
/** The Area list of one of its districts. */
export const KIKUMORI = '/area/13120/菊森';

/** A market of just these rows, all sold in Tokyo in the newest quarter. */
export function onlyRows(rows: MlitRow[]): RowsOf {
  const newest = sampleNewestQuarter();
  const Period = `${yearOf(newest)}年第${quarterNumberOf(newest)}四半期`;
  const published = rows.map((row) => ({ ...row, Period, PriceCategory: '不動産取引価格情報' }));
  return (prefecture, quarter) => (prefecture === '13' && quarter === newest ? published : []);
}

/** Fills, from now on, with the decoded addresses of the page's requests that contain `part`. */
export function watchRequests(page: Page, part: string): string[] {
  const urls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes(part) && urls.push(decodeURIComponent(request.url())),
  );
  return urls;
}

export const panelOf = (page: Page) => page.getByTestId('panel');
