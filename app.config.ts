import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Property Price Map',
  slug: 'property-price-map',
  scheme: 'propertypricemap',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
