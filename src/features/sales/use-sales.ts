import { queryOptions, useQueries, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { FailureReason } from '@/data/transaction-source';
import type { ProxyMeta } from '@/data/user-data-types';
import { periodOf, type Filter } from '@/domain/filter';
import type { Period } from '@/domain/quarter';
import { useServices } from '@/features/app-state/services';
import { META_QUERY_KEY, useMeta } from '@/features/app-state/use-meta';
import { loadMunicipalitySales, type MunicipalitySales } from './municipality-sales';

/** After this long, a new search asks the fetch cache again, which knows what has expired. */
const RECHECK_AFTER_MS = 10 * 60_000;

export interface SalesLoad {
  /** Those that have arrived, in the order asked. */
  loaded: MunicipalitySales[];
  pendingCount: number;
  /** Municipalities whose outlines could not be read. */
  failedCodes: string[];
  /** Every quarter of every municipality is here, fresh or expired. */
  isComplete: boolean;
  /** `null` until the proxy has answered once. */
  meta: ProxyMeta | null;
  period: Period | null;
  proxyFailure: FailureReason | null;
}

const isFresh = ({ quarters }: MunicipalitySales) => quarters.every((quarter) => !('reason' in quarter));
const hasAllRows = ({ quarters }: MunicipalitySales) => quarters.every(({ state }) => state !== 'error');

const dataOf = (queries: UseQueryResult<MunicipalitySales>[]) => queries.flatMap(({ data }) => data ?? []);

const reloadStale = (queryClient: QueryClient) =>
  queryClient.refetchQueries({ queryKey: ['sales'], type: 'active', stale: true }, { cancelRefetch: false });

/** Asks the proxy how it is, and fetches whatever failed or has expired among the sales on screen. */
export function useRefreshSales(): () => void {
  const { queryClient } = useServices();
  return () => {
    void queryClient.refetchQueries({ queryKey: META_QUERY_KEY }, { cancelRefetch: false });
    void reloadStale(queryClient);
  };
}

/**
 * Loads municipalities, each as it comes. Screens that ask for the same one share it, and a load that
 * no screen wants any more is cancelled.
 */
export function useSales(codes: readonly string[], wanted: Pick<Filter, 'category' | 'period'>): SalesLoad {
  const services = useServices();
  const { meta, failure: proxyFailure } = useMeta();
  const { category, period: chosen } = wanted;
  const period = useMemo(() => meta && periodOf({ period: chosen }, meta.newestQuarter), [chosen, meta]);

  const scopes = meta
    ? codes.map((municipalityCode) => ({ origin: meta.origin, category, municipalityCode }))
    : [];
  const queries = useQueries({
    queries: scopes.map((scope) =>
      queryOptions({
        queryKey: ['sales', scope, period],
        queryFn: ({ signal }) => loadMunicipalitySales(services, scope, period!, signal),
        staleTime: ({ state }) => (state.data && isFresh(state.data) ? RECHECK_AFTER_MS : 0),
        refetchOnMount: false,
      }),
    ),
  });
  // Not through `combine`, which would copy a municipality, outlines and all, whenever its position shifts.
  const loaded = useShallow(dataOf)(queries);
  const pendingCount = queries.filter(({ isFetching }) => isFetching).length;
  const hasFailed = queries.map(({ isError, data }) => isError && !data);

  const wasDown = useRef(false);
  useEffect(() => {
    if (wasDown.current && !proxyFailure) void reloadStale(services.queryClient);
    wasDown.current = proxyFailure !== null;
  }, [proxyFailure, services]);

  return {
    loaded,
    pendingCount: meta || proxyFailure ? pendingCount : codes.length,
    failedCodes: codes.filter((_, index) => (meta ? hasFailed[index] : proxyFailure)),
    isComplete: loaded.length === codes.length && loaded.every(hasAllRows),
    meta,
    period,
    proxyFailure,
  };
}
