const words = (list: string) =>
  new Map([...list.matchAll(/(\S+):(\S+)/g)].map(([, word = '', romaji = '']) => [word, romaji]));

/** What comes before a place's name in a station's: a direction, an old province or an operator. */
export const FIRST_WORDS = words(`
  東:Higashi 西:Nishi 南:Minami 北:Kita 新:Shin 上:Kami 中:Naka 下:Shimo 元:Moto 奥:Oku 表:Omote お:O
  陸奥:Mutsu 陸中:Rikuchu 陸前:Rikuzen 羽後:Ugo 羽前:Uzen 磐城:Iwaki 会津:Aizu 津軽:Tsugaru 常陸:Hitachi
  下野:Shimotsuke 上州:Joshu 武蔵:Musashi 武州:Bushu 上総:Kazusa 下総:Shimosa 安房:Awa 相模:Sagami 甲斐:Kai
  信濃:Shinano 越後:Echigo 越中:Etchu 越前:Echizen 能登:Noto 加賀:Kaga 若狭:Wakasa 伊豆:Izu 遠州:Enshu
  三河:Mikawa 尾張:Owari 美濃:Mino 飛騨:Hida 伊勢:Ise 伊賀:Iga 紀伊:Kii 近江:Omi 大和:Yamato 河内:Kawachi
  和泉:Izumi 摂津:Settsu 丹波:Tamba 丹後:Tango 播磨:Harima 播州:Banshu 因幡:Inaba 伯耆:Hoki 出雲:Izumo
  石見:Iwami 美作:Mimasaka 備前:Bizen 備中:Bitchu 備後:Bingo 安芸:Aki 周防:Suo 長門:Nagato 阿波:Awa
  讃岐:Sanuki 伊予:Iyo 土佐:Tosa 筑前:Chikuzen 筑後:Chikugo 豊前:Buzen 豊後:Bungo 肥前:Hizen 肥後:Higo
  日向:Hyuga 薩摩:Satsuma 大隅:Osumi
  京成:Keisei 京急:Keikyu 京王:Keio 小田急:Odakyu 西武:Seibu 東武:Tobu 名鉄:Meitetsu 近鉄:Kintetsu
  京阪:Keihan 阪神:Hanshin 山陽:Sanyo 西鉄:Nishitetsu 広電:Hiroden 電鉄:Dentetsu 地下鉄:Chikatetsu
`);

/** What comes after it. */
export const LATER_WORDS = words(`
  東:Higashi 西:Nishi 南:Minami 北:Kita 前:Mae 口:Guchi 台:Dai 通:Dori 通り:Dori 中央:Chuo 駅前:Ekimae
  公園:Koen 温泉:Onsen 高原:Kogen 海岸:Kaigan 空港:Kuko 団地:Danchi 神社:Jinja 神宮:Jingu 病院:Byoin
  大学:Daigaku 高校:Koko 学園:Gakuen 市役所:Shiyakusho 区役所:Kuyakusho 県庁:Kencho 都市:Toshi 市:Shi
  競馬場:Keibajo 国際:Kokusai 運動:Undo 総合:Sogo 記念:Kinen 海浜:Kaihin 動物園:Dobutsuen
  参道:Sando 学芸:Gakugei 学院:Gakuin 都立:Toritsu 県立:Kenritsu 市民:Shimin 文化:Bunka 展示場:Tenjijo
  一丁目:Itchome 二丁目:Nichome 三丁目:Sanchome 四丁目:Yonchome 五丁目:Gochome 六丁目:Rokuchome
  七丁目:Nanachome 八丁目:Hatchome 九丁目:Kyuchome
`);
