import { foldWidth, readList } from './read-field';

// The closed sets that the filter offers, and which of them a published value belongs to.
// Each `…Of` gives `null` for a blank value, and no group for one that it has never seen.

// prettier-ignore
export const FLOOR_PLANS = [
  '1R', '1K', '1DK', '1LDK', '2K', '2DK', '2LDK', '3K', '3DK', '3LDK', '4K', '4DK', '4LDK+', 'other',
] as const;
export type FloorPlan = (typeof FLOOR_PLANS)[number];

export function floorPlansOf(text: string): FloorPlan[] | null {
  const plan = foldWidth(text).replace(/\+S$/, '');
  if (plan === '') return null;
  if (/^(4LDK|([5-9]|\d\d)[LDK]+)(\+K)?$/.test(plan)) return ['4LDK+'];
  return [FLOOR_PLANS.find((known) => known === plan) ?? 'other'];
}

/** MLIT writes both `第１種` and `第一種`. */
const foldZone = (text: string): string => foldWidth(text).replace('第一', '第1').replace('第二', '第2');

function vocabulary<Key extends string>(words: Record<Key, string[]>, split = readList) {
  const keys = Object.keys(words) as Key[];
  const keysOf = (text: string): Key[] | null => {
    const parts = split(text);
    return parts.length === 0 ? null : keys.filter((key) => words[key].some((word) => parts.includes(word)));
  };
  return [keys, keysOf] as const;
}

export const [STRUCTURES, structuresOf] = vocabulary({
  rc: ['RC'],
  src: ['SRC'],
  steel: ['鉄骨造'],
  wood: ['木造'],
  lightSteel: ['軽量鉄骨造'],
  block: ['ブロック造'],
});
export type Structure = (typeof STRUCTURES)[number];

export const [USES, usesOf] = vocabulary({
  home: ['住宅'],
  apartmentBuilding: ['共同住宅'],
  commercial: ['店舗', '事務所', '倉庫', '工場', '作業場'],
});
export type Use = (typeof USES)[number];

export const [ZONES, zonesOf] = vocabulary(
  {
    lowRise1: ['第1種低層住居専用地域'],
    lowRise2: ['第2種低層住居専用地域'],
    midRise1: ['第1種中高層住居専用地域'],
    midRise2: ['第2種中高層住居専用地域'],
    residential1: ['第1種住居地域'],
    residential2: ['第2種住居地域'],
    quasiResidential: ['準住居地域'],
    ruralResidential: ['田園住居地域'],
    neighbourhoodCommercial: ['近隣商業地域'],
    commercial: ['商業地域'],
    quasiIndustrial: ['準工業地域'],
    industrial: ['工業地域'],
    exclusiveIndustrial: ['工業専用地域'],
    urbanisationControl: ['市街化調整区域'],
    undivided: ['市街化区域及び市街化調整区域外の都市計画区域'],
    quasiPlanning: ['準都市計画区域'],
    outsidePlanning: ['都市計画区域外'],
  },
  (text) => readList(foldZone(text)),
);
export type Zone = (typeof ZONES)[number];

export const isAuctionOrRelatedParty = (remarks: string): boolean =>
  readList(remarks).some((remark) => remark === '調停・競売等' || remark === '関係者間取引');
