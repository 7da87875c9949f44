/** Ways to write one character, the common form first: old and new kanji, and the kana of place names. */
const VARIANT_SETS = `
  ケヶヵガが箇 ノの之乃 ツッっつ エヱェ イヰ ヤャ
  亜亞 悪惡 芦蘆 囲圍 為爲 壱壹 稲稻 隠隱 栄榮 営營 衛衞 頴穎 駅驛 円圓 塩鹽 縁緣 応應 桜櫻 奥奧 横橫 鴬鶯 温溫
  仮假 会會 絵繪 蛎蠣 覚覺 学學 岳嶽 楽樂 潟瀉 釜釡 竃竈 鴎鷗 刈苅 巻卷 勧勸 関關 館舘 観觀 雁鴈 巌巖 気氣 帰歸 亀龜
  祇祗 旧舊 峡峽 挟挾 狭狹 郷鄕 尭堯 暁曉 区區 駆駈 薫薰 径逕徑 恵惠 渓溪谿 経經 蛍螢 軽輕 継繼 鶏鷄 芸藝 欠缺
  県縣 剣劍剱劔劒釼 権權 顕顯 厳嚴 広廣 恒恆 高髙 鉱鑛 砿礦 麹麴 国國 黒黑 斎齋斉齊 坂阪 崎﨑嵜碕 雑雜 参參 桟棧 蚕蠶
  糸絲 児兒 実實 写寫 釈釋 寿壽 州洲 舟船 従從 渋澁 縦縱 処處 将將 称稱 焼燒 条條 乗乘 浄淨 縄繩 畳疊 真眞
  尽盡 図圖 随隨 数數 杉椙 瀬瀨 青靑 清淸 静靜 摂攝 専專 浅淺 戦戰 銭錢 禅禪 曽曾 双雙 壮壯 荘莊 巣巢 総總 増增
  蔵藏 続續 体體 対對 帯帶 台臺 滝瀧 沢澤 鍛鍜 団團 弾彈 虫蟲 昼晝 鋳鑄 壷壺 鉄鐵 点點 伝傳 兎兔 莵菟 灯燈 当當
  島嶋嶌 涛濤 徳德 独獨 栃杤 弐貳 祢禰 拝拜 売賣 麦麥 発發 浜濱 桧檜 姫姬 富冨 淵渕渊 仏佛 払拂 並竝 辺邊邉 弁辨
  穂穗 宝寶 豊豐 峰峯 槙槇 万萬 満滿 蓑簑 弥彌 薬藥 薮藪籔 柳栁 与與 余餘 誉譽 様樣 吉𠮷 来來 頼賴 竜龍 両兩 緑綠
  礼禮 霊靈 炉爐 枦櫨 篭籠 楼樓 湾灣 靭靱 桝枡 梁簗 園薗`;

/** Each variant's common form. */
export const COMMON_FORMS: ReadonlyMap<string, string> = new Map(
  VARIANT_SETS.trim()
    .split(/\s+/)
    .flatMap((set) => {
      const [common, ...variants] = Array.from(set);
      return variants.map((variant) => [variant, common!] as const);
    }),
);
