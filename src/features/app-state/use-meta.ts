import { useQuery } from '@tanstack/react-query';
import { ProxyError } from '@/data/proxy-client';
import type { FailureReason } from '@/data/transaction-source';
import type { ProxyMeta } from '@/data/user-data-types';
import { useServices, type Services } from './services';

export const META_QUERY_KEY = ['meta'];
const RECONNECT_INTERVAL_MS = 20_000;

export interface ProxyStatus {
  /** The proxy's last answer, from an earlier launch if need be. */
  meta: ProxyMeta | null;
  /** Why the latest attempt got no answer. */
  failure: FailureReason | null;
}

async function askProxy({ proxy, userData, queryClient }: Services): Promise<ProxyStatus> {
  try {
    const meta = await proxy.fetchMeta();
    // Only a convenience for the next launch, so a failed write is not worth a message.
    userData.settings.update({ lastMeta: meta }).catch(() => {});
    return { meta, failure: null };
  } catch (error) {
    if (!(error instanceof ProxyError)) throw error;
    return {
      meta: queryClient.getQueryData<ProxyStatus>(META_QUERY_KEY)?.meta ?? null,
      failure: error.reason,
    };
  }
}

/** Asked at launch, at each search, and until the proxy is back. Nothing waits for it if there is an earlier answer. */
export function useMeta(): ProxyStatus {
  const services = useServices();
  return useQuery({
    queryKey: META_QUERY_KEY,
    queryFn: () => askProxy(services),
    initialData: (): ProxyStatus => ({ meta: services.userData.settings.get().lastMeta, failure: null }),
    refetchOnMount: ({ state }) => state.dataUpdateCount === 0 && 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.data?.failure ? RECONNECT_INTERVAL_MS : false),
    structuralSharing: true,
    gcTime: Infinity,
  }).data;
}
