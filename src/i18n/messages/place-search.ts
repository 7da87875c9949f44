import { defineMessages } from '../language';

export const placeSearchMessages = defineMessages({
  en: {
    field: 'Place, station or address',
    example: 'Nerima, ねりま, 練馬…',
    start: 'Type a name, or paste an address',
    startHelp: 'Kanji, kana and romaji all work. Add the city to tell places of the same name apart.',
    found: (count: number) => `${count} ${count === 1 ? 'suggestion' : 'suggestions'}`,
    noMatch: 'No place found',
    noMatchHelp: 'Try the first part of the name, or its kanji.',
    tooLong: (limit: number) => `That is over ${limit} characters. Enter only the name or address.`,
    failed: 'Could not load the list of places',
    failedHelp: 'Check your connection and try again.',
    kinds: { prefecture: 'Prefecture', municipality: 'Municipality', station: 'Station', town: 'District' },
    /** From the narrowest to the widest. */
    address: (parts: { name: string; romaji: string | null }[]) =>
      parts.map(({ name, romaji }) => romaji ?? name).join(', '),
  },
  ja: {
    field: '地名・駅名・住所',
    example: '例：練馬、ねりま、Nerima',
    start: '地名を入力、または住所を貼り付け',
    startHelp: '漢字・かな・ローマ字で探せます。同じ名前の場所は、市区町村名を付けると絞り込めます。',
    found: (count) => `候補${count}件`,
    noMatch: '該当する場所がありません',
    noMatchHelp: '名前の最初の部分だけ、または漢字でお試しください。',
    tooLong: (limit) => `${limit}文字を超えています。地名か住所だけを入力してください。`,
    failed: '地名データを読み込めませんでした',
    failedHelp: '通信状況を確認して、もう一度お試しください。',
    kinds: { prefecture: '都道府県', municipality: '市区町村', station: '駅', town: '地区' },
    address: (parts) =>
      parts
        .map(({ name }) => name)
        .reverse()
        .join(''),
  },
});
