import { readBundledGeography } from '@/data/bundled-geography';
import { inputsFromProxy, startApp } from './start-app';

startApp({
  ...inputsFromProxy(process.env.EXPO_PUBLIC_PROXY_URL ?? ''),
  readGeography: readBundledGeography,
});
