import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { deviceStorage } from '@/data/device-storage';
import { createFetchCache, openUserData } from '@/data/open-stores';
import type { ProxyClient } from '@/data/proxy-client';
import type { TransactionSource } from '@/data/transaction-source';
import { createGeography } from '@/geography/create-geography';
import { createPlaceSearch } from '@/geography/places/place-search';
import type { GeographyReader } from '@/geography/types';

/** What an entry point hands to the app. */
export interface AppInputs {
  source: TransactionSource;
  proxy: ProxyClient;
  readGeography: GeographyReader;
  /** With `{z}`, `{x}` and `{y}`. */
  tileUrl: string;
  /** Where the web app is, for shared links. */
  webUrl: string;
}

export async function openServices({ source, proxy, readGeography, tileUrl, webUrl }: AppInputs) {
  return {
    proxy,
    tileUrl,
    webUrl,
    geography: createGeography(readGeography),
    places: createPlaceSearch(readGeography),
    fetchCache: createFetchCache(deviceStorage, source),
    userData: await openUserData(deviceStorage),
    // Retries, offline use and expiry belong to the source and the fetch cache. Queries only share
    // what is on screen, and let go of it as soon as it is not.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {
          networkMode: 'always',
          retry: false,
          staleTime: Infinity,
          gcTime: 0,
          structuralSharing: false,
          refetchOnWindowFocus: false,
          refetchOnReconnect: true,
        },
      },
    }),
  };
}

export type Services = Awaited<ReturnType<typeof openServices>>;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('This component must be inside AppProviders.');
  return services;
}
