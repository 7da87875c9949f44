import { structuresOf, zonesOf } from '@/domain/vocabulary';
import type { Language } from './language';
import { termMessages } from './messages/terms';

const ENGLISH = new Map(
  Object.entries({
    // Surroundings
    住宅地: 'Residential area',
    商業地: 'Commercial area',
    工業地: 'Industrial area',
    宅地見込地: 'Prospective building land',
    // Land shape
    正方形: 'Square',
    ほぼ正方形: 'Roughly square',
    長方形: 'Rectangular',
    ほぼ長方形: 'Roughly rectangular',
    台形: 'Trapezoid',
    ほぼ台形: 'Roughly trapezoid',
    ほぼ整形: 'Roughly regular',
    不整形: 'Irregular',
    袋地等: 'Flag lot or landlocked',
    // Use and intended use
    住宅: 'Home',
    共同住宅: 'Apartment building',
    事務所: 'Office',
    店舗: 'Shop',
    倉庫: 'Warehouse',
    工場: 'Factory',
    作業場: 'Workshop',
    駐車場: 'Parking',
    その他: 'Other',
    // Road direction
    北: 'North',
    北東: 'North-east',
    東: 'East',
    南東: 'South-east',
    南: 'South',
    南西: 'South-west',
    西: 'West',
    北西: 'North-west',
    接面道路無: 'No adjoining road',
    // Road class
    国道: 'National road',
    都道: 'Metropolitan road',
    道道: 'Prefectural road',
    府道: 'Prefectural road',
    県道: 'Prefectural road',
    市道: 'City road',
    区道: 'Ward road',
    町道: 'Town road',
    村道: 'Village road',
    公道: 'Public road',
    私道: 'Private road',
    農道: 'Farm road',
    林道: 'Forest road',
    区画街路: 'Local access street',
    道路: 'Road',
    // Circumstances
    私道を含む取引: 'Includes a private road',
    '調停・競売等': 'Auction or court mediation',
    関係者間取引: 'Between related parties',
    隣地の購入: 'Purchase of adjoining land',
    '古屋付き・取壊し前提': 'With an old building to be demolished',
    瑕疵有りの可能性: 'May have defects',
    '他の権利・負担付き': 'With other rights or encumbrances',
    その他事情有り: 'Other special circumstances',
  }),
);

function toEnglish(word: string): string {
  const [structure, zone] = [structuresOf(word)?.[0], zonesOf(word)?.[0]];
  if (structure) return termMessages.en.structure[structure];
  if (zone) return termMessages.en.zone[zone];
  return ENGLISH.get(word) ?? word;
}

/** One of MLIT's words, or a list of them. A word that is not known stays as published. */
export const translatePublished = (text: string, language: Language): string =>
  language === 'ja' ? text : text.split('、').map(toEnglish).join(', ');
