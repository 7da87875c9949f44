import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const light = {
  isDark: false,
  sheet: '#F5F5F2',
  card: '#FFFFFF',
  field: '#E9E9E5',
  hairline: '#DADAD5',
  text: '#191B1F',
  secondary: '#5A5E66',
  accent: '#2447B2',
  accentTint: '#E4E9F9',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: '#FCEAE8',
  caution: '#6B4700',
  cautionTint: '#FDF0CF',
  scrim: 'rgba(15, 17, 22, 0.32)',
  shadow: '0 1px 3px rgba(15, 17, 22, 0.14), 0 4px 16px rgba(15, 17, 22, 0.12)',
  /** Seen where base tiles are missing. */
  mapGround: '#E6E9EB',
  mapLand: '#F7F7F4',
  mapDistrictLine: '#FFFFFF',
  mapBorder: '#565B66',
  /** A chart's lines. They differ with any colour blindness, and each has a marker of its own too. */
  series: ['#2447B2', '#D55E00', '#009E73', '#191B1F'],
};

export type Theme = typeof light;

const dark: Theme = {
  isDark: true,
  sheet: '#151618',
  card: '#232529',
  field: '#32353A',
  hairline: '#3C3F45',
  text: '#F3F3F1',
  secondary: '#AEB2BA',
  accent: '#9DB5FF',
  accentTint: '#27314F',
  onAccent: '#0E1836',
  danger: '#FF9C92',
  dangerTint: '#43201D',
  caution: '#F5CF7A',
  cautionTint: '#3D3113',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.5), 0 4px 16px rgba(0, 0, 0, 0.4)',
  mapGround: '#101214',
  mapLand: '#1D1F23',
  mapDistrictLine: 'rgba(21, 22, 24, 0.45)',
  mapBorder: '#D5D8DE',
  series: ['#9DB5FF', '#F0913A', '#1FB58C', '#F3F3F1'],
};

export const themes = { light, dark };

/** The smallest thing that a thumb can hit, in points. */
export const TOUCH_SIZE = 44;
export const PAGE_MARGIN = 16;
export const ICON_SIZE = 20;
export const radius = { field: 11, card: 14, sheet: 22, round: 999 };

export const typeScale = {
  figure: { fontSize: 34, lineHeight: 42, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 17 },
  tick: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useTheme = (): Theme => themes[useScheme()];

/** Makes a hook that gives a style sheet in the current theme. */
export function themedStyles<T extends Parameters<typeof StyleSheet.create>[0]>(
  stylesFor: (theme: Theme) => T,
) {
  const sheets = { light: StyleSheet.create(stylesFor(light)), dark: StyleSheet.create(stylesFor(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
