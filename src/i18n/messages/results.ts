import { defineMessages } from '../language';
import { commonMessages } from './common';

const { en, ja } = commonMessages;

/** Why a result is empty, partial or old. */
export const resultMessages = defineMessages({
  en: {
    offline: 'Offline – showing cached results',
    serviceUnavailable: 'Data service unavailable',
    partial: (count: string) => `${count} (partial)`,
    failed: 'Some sales could not be loaded',
    notRefreshed: 'Could not refresh the sales',
    placesAt: (places: string, quarters: string) => (quarters ? `${places} (${quarters})` : places),
    andMore: (places: string, count: number) => `${places} and ${count} more`,
    missing: (what: string) => `Missing: ${what}.`,
    notCached: (what: string) => `Not cached: ${what}.`,
    fetchedOn: (date: string) => `Showing data fetched on ${date}.`,
    noneReported: 'No sales were reported here in this period. The records cover only some sales.',
    beforeContractPrices: 'Contract prices begin in 2021.',
    unpublished: 'Nothing has been published for this period.',
    partlyUnpublished: (what: string) => `Not published yet: ${what}.`,
    allFilteredOut: (count: number) =>
      count === 1 ? 'The filter removed the only sale.' : `The filter removed all ${en.sales(count)}.`,
    unrecorded: (count: number) =>
      `Left out: ${en.sales(count)} with no record of a field that you filter by.`,
    unreadable: (count: number) => `Left out: ${en.sales(count)} with no readable price or period.`,
    stillFilling: (quarter: string) => `Still filling from ${quarter}`,
    widen: 'Widen to five years',
    brokenLink: 'Part of this link could not be used',
    leftOut: (names: string) => `Left out: ${names}.`,
  },
  ja: {
    offline: 'オフライン：取得済みの結果を表示しています',
    serviceUnavailable: 'データサービスを利用できません',
    partial: (count) => `${count}（一部）`,
    failed: '一部の取引を取得できませんでした',
    notRefreshed: '最新のデータを取得できませんでした',
    placesAt: (places, quarters) => (quarters ? `${places}（${quarters}）` : places),
    andMore: (places, count) => `${places}ほか${count}市区町村`,
    missing: (what) => `未取得：${what}。`,
    notCached: (what) => `未取得：${what}。`,
    fetchedOn: (date) => `${date}に取得したデータを表示しています。`,
    noneReported: 'この期間に報告された取引はありません。記録されるのは取引の一部です。',
    beforeContractPrices: '成約価格の記録は2021年からです。',
    unpublished: 'この期間のデータは公表されていません。',
    partlyUnpublished: (what) => `未公表：${what}。`,
    allFilteredOut: (count) => `${ja.sales(count)}すべてが絞り込み条件で除外されました。`,
    unrecorded: (count) => `絞り込み項目の記録がない${ja.sales(count)}を除いています。`,
    unreadable: (count) => `価格または時期を読み取れない${ja.sales(count)}を除いています。`,
    stillFilling: (quarter) => `${quarter}以降は集計途中`,
    widen: '期間を5年に広げる',
    brokenLink: 'リンクの一部を読み取れませんでした',
    leftOut: (names) => `無視した項目：${names}`,
  },
});
