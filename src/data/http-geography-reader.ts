import type { GeographyReader } from '@/geography/types';
import { createProxyHttp } from './proxy-http';

export function createHttpGeographyReader(proxyUrl: string): GeographyReader {
  const http = createProxyHttp(proxyUrl);
  return async (path) => (await http.get<unknown>(`/geo/${path}`)).data;
}
