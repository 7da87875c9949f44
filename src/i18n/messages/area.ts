import { defineMessages } from '../language';

export const areaMessages = defineMessages({
  en: {
    newestFirst: 'Newest first',
    median: (value: string) => `median ${value}`,
    fewSales: 'So few sales are only a rough guide.',
    notLocated: 'This district is not located on the map',
    notLocatedHelp: 'Its pin stands at the centre of the municipality.',
    unknownMunicipality: 'There is no such municipality',
    unknownDistrict: (municipality: string) => `No district of this name is known in ${municipality}`,
    checkLink: 'Check the link, or find the place on the map.',
  },
  ja: {
    newestFirst: '新しい順',
    median: (value) => `中央値 ${value}`,
    fewSales: '件数が少ないため、目安としてご覧ください。',
    notLocated: 'この地区は地図上の位置が不明です',
    notLocatedHelp: 'ピンは市区町村の中心に置いています。',
    unknownMunicipality: '該当する市区町村がありません',
    unknownDistrict: (municipality) => `${municipality}にこの名前の地区は見つかりません`,
    checkLink: 'リンクを確認するか、地図から探してください。',
  },
});
