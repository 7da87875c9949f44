// The credits that the data's terms ask for, word for word. They are not translated.

export const MLIT_CREDIT = {
  source: '出典：国土交通省 不動産情報ライブラリ（https://www.reinfolib.mlit.go.jp/）を加工して作成',
  disclaimer:
    'このサービスは、国土交通省の不動産情報ライブラリのAPI機能を使用していますが、提供情報の最新性、正確性、完全性等が保証されたものではありません',
};

export const GEOGRAPHY_CREDITS = [
  '出典：「令和2年国勢調査 小地域（町丁・字等別）境界データ」（政府統計の総合窓口(e-Stat) https://www.e-stat.go.jp/ ）を加工して作成',
  '「Geolonia 住所データ」（株式会社Geolonia、CC BY 4.0）を加工して作成',
  '「国土数値情報（鉄道データ）」（国土交通省）を加工して作成',
];

export const TILE_CREDIT = {
  name: '地理院タイル',
  url: 'https://maps.gsi.go.jp/development/ichiran.html',
  /** The tiles of zoom 8 and below carry a further credit. */
  shorelineBelowZoom: 9,
  shoreline:
    'Shoreline data is derived from: United States. National Imagery and Mapping Agency. "Vector Map Level 0 (VMAP0)." Bethesda, MD: Denver, CO: The Agency; USGS Information Services, 1997.',
} as const;
