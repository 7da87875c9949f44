import type { PriceCategory } from '@/domain/mlit-row';
import type { Metric, Statistic } from '@/domain/statistics';
import type { PropertyType } from '@/domain/transaction';
import type { FloorPlan, Structure, Use, Zone } from '@/domain/vocabulary';
import { defineMessages } from '../language';

interface Terms {
  type: Record<PropertyType, string>;
  /** For chips and rows. */
  typeShort: Record<PropertyType, string>;
  structure: Record<Structure, string>;
  use: Record<Use, string>;
  zone: Record<Zone, string>;
  floorPlan: (plan: FloorPlan) => string;
  category: Record<PriceCategory, string>;
  metric: Record<Metric, string>;
  statistic: Record<Statistic, string>;
  /** "Average price per m²". */
  measure: (statistic: Statistic, metric: Metric) => string;
}

/** The names of the app's own closed sets. */
export const termMessages: Record<'en' | 'ja', Terms> = defineMessages<Terms>({
  en: {
    type: {
      condominium: 'Used condominium',
      landWithBuilding: 'Land with building',
      land: 'Residential land only',
      farmland: 'Farmland',
      forest: 'Forest land',
      other: 'Other',
    },
    typeShort: {
      condominium: 'Condominium',
      landWithBuilding: 'Land + building',
      land: 'Land',
      farmland: 'Farmland',
      forest: 'Forest',
      other: 'Other',
    },
    structure: {
      rc: 'RC',
      src: 'SRC',
      steel: 'Steel frame',
      wood: 'Wooden',
      lightSteel: 'Light steel',
      block: 'Block',
    },
    use: { home: 'Homes', apartmentBuilding: 'Whole apartment buildings', commercial: 'Commercial' },
    zone: {
      lowRise1: 'Low-rise residential 1',
      lowRise2: 'Low-rise residential 2',
      midRise1: 'Mid/high-rise residential 1',
      midRise2: 'Mid/high-rise residential 2',
      residential1: 'Residential 1',
      residential2: 'Residential 2',
      quasiResidential: 'Quasi-residential',
      ruralResidential: 'Rural residential',
      neighbourhoodCommercial: 'Neighbourhood commercial',
      commercial: 'Commercial zone',
      quasiIndustrial: 'Quasi-industrial',
      industrial: 'Industrial',
      exclusiveIndustrial: 'Exclusively industrial',
      urbanisationControl: 'Urbanisation control area',
      undivided: 'Undivided planning area',
      quasiPlanning: 'Quasi planning area',
      outsidePlanning: 'Outside planning areas',
    },
    floorPlan: (plan) => (plan === 'other' ? 'Other' : plan),
    category: { '01': 'Survey prices', '02': 'Contract prices' },
    metric: { priceYen: 'Total price', pricePerSqmYen: 'Price per m²', pricePerTsuboYen: 'Price per tsubo' },
    statistic: { avg: 'Average', median: 'Median', min: 'Minimum', max: 'Maximum' },
    measure: (statistic, metric) =>
      `${termMessages.en.statistic[statistic]} ${termMessages.en.metric[metric].toLowerCase()}`,
  },
  ja: {
    type: {
      condominium: '中古マンション等',
      landWithBuilding: '宅地（土地と建物）',
      land: '宅地（土地）',
      farmland: '農地',
      forest: '林地',
      other: 'その他',
    },
    typeShort: {
      condominium: 'マンション',
      landWithBuilding: '土地と建物',
      land: '土地',
      farmland: '農地',
      forest: '林地',
      other: 'その他',
    },
    structure: {
      rc: 'RC',
      src: 'SRC',
      steel: '鉄骨造',
      wood: '木造',
      lightSteel: '軽量鉄骨造',
      block: 'ブロック造',
    },
    use: { home: '住宅', apartmentBuilding: '共同住宅（一棟）', commercial: '事業用' },
    zone: {
      lowRise1: '第一種低層住居専用',
      lowRise2: '第二種低層住居専用',
      midRise1: '第一種中高層住居専用',
      midRise2: '第二種中高層住居専用',
      residential1: '第一種住居',
      residential2: '第二種住居',
      quasiResidential: '準住居',
      ruralResidential: '田園住居',
      neighbourhoodCommercial: '近隣商業',
      commercial: '商業',
      quasiIndustrial: '準工業',
      industrial: '工業',
      exclusiveIndustrial: '工業専用',
      urbanisationControl: '市街化調整区域',
      undivided: '非線引き区域',
      quasiPlanning: '準都市計画区域',
      outsidePlanning: '都市計画区域外',
    },
    floorPlan: (plan) => (plan === 'other' ? 'その他' : plan.replace('+', '以上')),
    category: { '01': '取引価格', '02': '成約価格' },
    metric: { priceYen: '取引総額', pricePerSqmYen: 'm²単価', pricePerTsuboYen: '坪単価' },
    statistic: { avg: '平均', median: '中央値', min: '最低', max: '最高' },
    measure: (statistic, metric) =>
      `${termMessages.ja.metric[metric]}（${termMessages.ja.statistic[statistic]}）`,
  },
});
