import type { Mark } from '@/domain/transaction';
import { defineMessages } from '../language';
import { commonMessages } from './common';

const { en, ja } = commonMessages;

export const exportMessages = defineMessages({
  en: {
    export: 'Export as CSV',
    cancel: (percent: number) => `Cancel the export (${percent}% done)`,
    exported: (count: number) => `Exported ${en.transactions(count)}`,
    exportedPart: (count: number) =>
      `Exported only the ${en.transactions(count)} that could be loaded. The file says what is missing.`,
    failed: 'Could not export. Free some space on this device and try again.',
    partialName: 'partial',
    savedName: 'Saved transactions',
    withUnit: (header: string, unit: string) => `${header} (${unit})`,
    units: { yen: 'JPY', years: 'years', sqm: 'm²', metres: 'm', percent: '%' },
    headers: {
      year: 'Year',
      quarter: 'Quarter',
      marks: 'Capped values',
      savedOn: 'Saved on',
      link: 'Link',
      source: 'Source',
      missing: 'Missing from this file',
    },
    marks: {
      landAreaCapped: 'Land area: this or more',
      floorAreaCapped: 'Floor area: this or more',
      floorAreaUnder10: 'Floor area: under 10 m²',
      frontageCapped: 'Frontage: this or more',
      unitPriceAtMost: 'Unit prices: at most this',
      preWar: 'Building year: pre-war',
    } satisfies Record<Mark, string>,
  },
  ja: {
    export: 'CSVで書き出す',
    cancel: (percent) => `書き出しを中止（${percent}%完了）`,
    exported: (count) => `${ja.transactions(count)}を書き出しました`,
    exportedPart: (count) =>
      `取得できた${ja.sales(count)}のみ書き出しました。不足分はファイルに記載しています。`,
    failed: '書き出せませんでした。端末の空き容量を確保して、もう一度お試しください。',
    partialName: '一部のみ',
    savedName: '保存した取引',
    withUnit: (header, unit) => `${header}（${unit}）`,
    units: { yen: '円', years: '年', sqm: 'm²', metres: 'm', percent: '%' },
    headers: {
      year: '取引年',
      quarter: '四半期',
      marks: '数値の注記',
      savedOn: '保存日',
      link: 'リンク',
      source: '出典',
      missing: 'このファイルに含まれないデータ',
    },
    marks: {
      landAreaCapped: '土地面積：記載の値以上',
      floorAreaCapped: '専有・延床面積：記載の値以上',
      floorAreaUnder10: '専有・延床面積：10m²未満',
      frontageCapped: '間口：記載の値以上',
      unitPriceAtMost: '単価：記載の値以下',
      preWar: '建築年：戦前',
    },
  },
});
