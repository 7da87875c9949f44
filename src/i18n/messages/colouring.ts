import { defineMessages } from '../language';

export const colouringMessages = defineMessages({
  en: {
    title: 'Colouring',
    mode: 'Colour by',
    modes: { level: 'Price level', change: 'Price change' },
    changeHelp:
      'Compares unit prices in the two halves of the period, among sales of the same district, type, size and building decade. Blue is a fall and red a rise.',
    metric: 'Metric',
    statistic: 'Statistic',
    classes: 'Classes',
    scale: 'Scale',
    scales: { linear: 'Linear', quantile: 'Quantile' },
    scaleHelp: {
      linear: 'Each colour covers an equal span of prices.',
      quantile: 'Each colour covers an equal number of districts.',
    },
    ramp: 'Colours',
    ramps: {
      ember: 'Yellow to red',
      ocean: 'Yellow to blue',
      forest: 'Yellow to green',
      plum: 'Pink to purple',
      viridis: 'Yellow to violet',
      cividis: 'Yellow to navy',
    },
    manualRange: 'Manual range',
    manualRangeHelp:
      'Keeps the colours the same from one search to the next. Values outside it take the end colours.',
    schemes: {
      title: 'Schemes',
      saveAs: 'Save as scheme',
      full: (limit: number) => `You can keep ${limit} schemes. Delete one to save another.`,
    },
  },
  ja: {
    title: '色分け',
    mode: '色分けの対象',
    modes: { level: '価格水準', change: '値動き' },
    changeHelp:
      '期間の前半と後半で、地区・種類・広さ・建築年代が同じ取引どうしの単価を比べます。青は下落、赤は上昇です。',
    metric: '指標',
    statistic: '統計量',
    classes: '階級数',
    scale: '区切り方',
    scales: { linear: '等間隔', quantile: '等量' },
    scaleHelp: {
      linear: '価格の幅が等しくなるように区切ります。',
      quantile: '地区の数が等しくなるように区切ります。',
    },
    ramp: '配色',
    ramps: {
      ember: '黄から赤',
      ocean: '黄から青',
      forest: '黄から緑',
      plum: '桃から紫',
      viridis: '黄から青紫',
      cividis: '黄から紺',
    },
    manualRange: '範囲の指定',
    manualRangeHelp: '検索し直しても色の意味が変わりません。範囲外の値は両端の色になります。',
    schemes: {
      title: '保存した色分け',
      saveAs: 'この色分けを保存',
      full: (limit) => `保存できる色分けは${limit}件までです。不要なものを削除してください。`,
    },
  },
});
