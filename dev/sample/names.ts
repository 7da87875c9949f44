import { cross, shuffler } from 'd3-array';

export interface Name {
  name: string;
  /** Katakana. */
  kana: string;
}

const parts = (list: string): Name[] =>
  [...list.matchAll(/(\S+):(\S+)/g)].map(([, name = '', kana = '']) => ({ name, kana }));

const STEMS = parts(`
  桜:サクラ 若葉:ワカバ 楓:カエデ 椿:ツバキ 柳:ヤナギ 藤:フジ 萩:ハギ 桐:キリ 榎:エノキ 欅:ケヤキ
  菫:スミレ 茜:アカネ 葵:アオイ 橘:タチバナ 柏:カシワ 栗:クリ 桃:モモ 笹:ササ 菊:キク 梓:アズサ
  鶴:ツル 燕:ツバメ 雲雀:ヒバリ 白鷺:シラサギ 千鳥:チドリ 蛍:ホタル 鈴:スズ 錦:ニシキ 霞:カスミ 泉:イズミ
  朝日:アサヒ 月見:ツキミ 星見:ホシミ 風見:カザミ 初音:ハツネ 常盤:トキワ 瑞穂:ミズホ 美空:ミソラ
  小春:コハル 若竹:ワカタケ 青柳:アオヤギ 松風:マツカゼ 早瀬:ハヤセ 清滝:キヨタキ
`);

const ENDINGS = parts(`
  台:ダイ 町:チョウ ヶ丘:ガオカ 原:ハラ 沢:サワ 橋:バシ 坂:ザカ 野:ノ 川:ガワ 塚:ヅカ 森:モリ 堀:ボリ 新町:シンマチ
`);

/** Several wards have a district of this name. */
export const NAMESAKE: Name = { name: '本町', kana: 'ホンチョウ' };

/** Hands out district names, each of them once. */
export function createNamer(random: () => number): () => Name {
  const names = cross(STEMS, ENDINGS, (stem, ending) => ({
    name: stem.name + ending.name,
    kana: stem.kana + ending.kana,
  }));
  shuffler(random)(names);
  return () => names.pop()!;
}
