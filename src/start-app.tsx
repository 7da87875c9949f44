import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createHttpGeographyReader } from '@/data/http-geography-reader';
import { createHttpSource } from '@/data/http-source';
import { createProxyClient } from '@/data/proxy-client';
import type { AppInputs } from '@/features/app-state/services';
import { AppRoot } from './app-root';

const GSI_PALE_TILES = 'https://cyberjapandata.gsi.go.jp/xyz/pale/{z}/{x}/{y}.png';

/** Sales and geography from a proxy, which serves the web app too. */
export const inputsFromProxy = (proxyUrl: string): AppInputs => ({
  source: createHttpSource(proxyUrl),
  proxy: createProxyClient(proxyUrl),
  readGeography: createHttpGeographyReader(proxyUrl),
  tileUrl: GSI_PALE_TILES,
  webUrl: proxyUrl,
});

export function startApp(inputs: AppInputs): void {
  const routes = require.context('./app');
  registerRootComponent(() => <AppRoot inputs={inputs} routes={routes} />);
}
