import { formats } from '../format';
import { defineMessages } from '../language';

const { number } = formats.en;

/** `+12%`, `−3%`, `0%`: the same in both languages. */
export function signedPercent(percent: number): string {
  const whole = Math.round(Math.abs(percent));
  return `${whole === 0 ? '' : percent > 0 ? '+' : '−'}${number(whole)}%`;
}

/** Trends, change and their charts. */
export const trendMessages = defineMessages({
  en: {
    change: 'Like-for-like change',
    changeOf: (type: string) => `${type}, like-for-like change`,
    similar: (count: number) => `${number(count)} similar`,
    halves: (earlier: string, later: string) => `${later} against ${earlier}`,
    basis: (halves: string, count: number) =>
      `${halves}${count > 0 ? `, from ${number(count)} similar sales` : ''}.`,
    tooFewSimilar:
      'Too few similar sales to tell how prices moved. Medians also shift with what happened to sell.',
    needsTwoQuarters: 'A change needs a period of two quarters or more',
    mixShifted:
      'Different kinds of property sold early and late, so the medians don’t show how prices moved.',
    uncoloured: (districts: number) =>
      `No colour: ${number(districts)} ${districts === 1 ? 'district' : 'districts'} with too few.`,
    lately: 'Last four quarters',
    wholePeriod: 'Whole period',
    medianOf: (type: string) => `${type}, median`,
    middleHalf: 'Middle half',
    sales: 'Sales',
    stillFilling: 'Still filling',
    notLoaded: 'Not loaded',
    by: { year: 'Show by year', quarter: 'Show by quarter' },
    showTable: 'Show figures',
    hideTable: 'Hide figures',
    tableHelp: 'Median, middle half and number of sales',
    unloadedGaps: '“?” marks what could not be loaded.',
    spreadOf: (metric: string, sales: string) => `${sales} by ${metric.toLowerCase()}`,
    halfWithin: (range: string) => `The middle half sold for ${range}.`,
    noHistogram: (least: number, count: number) =>
      `The spread needs ${least} sales of one type, and this has ${count}.`,
    gaps: (least: number) => `A gap means under ${least} sales.`,
    noTrend: (least: number) => `Too few sales for a trend: each point needs ${least}.`,
    capped: 'Some areas are recorded only as a lower bound, so unit prices are at most those shown.',
  },
  ja: {
    change: '同条件での変動率',
    changeOf: (type) => `${type}の変動率（同条件で比較）`,
    similar: (count) => `類似${number(count)}件`,
    halves: (earlier, later) => `${earlier}と${later}の比較`,
    basis: (halves, count) => `${halves}${count > 0 ? `（条件の近い取引${number(count)}件）` : ''}。`,
    tooFewSimilar:
      '条件の近い取引が少なく、値動きは判断できません。中央値は、売れた物件の広さや築年数によっても動きます。',
    needsTwoQuarters: '変動率を見るには、期間を2四半期以上にしてください',
    mixShifted: '期間の前半と後半で売れた物件の傾向が違うため、中央値の差は相場の動きを表していません。',
    uncoloured: (districts) => `比べられない${number(districts)}地区は色なし。`,
    lately: '直近4四半期',
    wholePeriod: '期間全体',
    medianOf: (type) => `${type}の中央値`,
    middleHalf: '中央50%の範囲',
    sales: '件数',
    stillFilling: '集計途中',
    notLoaded: '未取得',
    by: { year: '年ごとに表示', quarter: '四半期ごとに表示' },
    showTable: '数値を表示',
    hideTable: '数値を隠す',
    tableHelp: '上から中央値、中央50%の範囲、件数',
    unloadedGaps: '「?」は取得できなかった時期です。',
    spreadOf: (metric, sales) => `${metric}別の件数（全${sales}）`,
    halfWithin: (range) => `中央の50%は${range}で取引されています。`,
    noHistogram: (least, count) => `分布の表示には同じ種類の取引が${least}件以上必要です（現在${count}件）。`,
    gaps: (least) => `${least}件未満の時期は空けています。`,
    noTrend: (least) => `取引が少なく、推移を表示できません（各時期に${least}件以上必要です）。`,
    capped: '面積が下限値でしか分からない取引を含むため、実際の単価は表示の値以下です。',
  },
});
