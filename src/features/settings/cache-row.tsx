import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/features/app-state/services';
import { useSearchStore } from '@/features/map/use-search-store';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { showToast } from '@/ui/toast';

export function CacheRow() {
  const t = useMessages(settingsMessages);
  const { fetchCache } = useServices();
  const searchCodes = useSearchStore((state) => state.searchCodes);
  const size = useQuery({ queryKey: ['cache-size'], queryFn: () => fetchCache.sizeInBytes() });
  const clearing = useMutation({
    networkMode: 'always',
    // The map's results are fetched data too.
    onMutate: () => searchCodes([]),
    mutationFn: () => fetchCache.clear(),
    onSuccess: () => showToast(t.cacheCleared),
    onError: () => showToast(t.cacheNotCleared),
    onSettled: () => size.refetch(),
  });
  const megabytes = (Math.ceil((size.data ?? 0) / 100_000) / 10).toFixed(1);
  return (
    <ListRow testID="cache-size" title={t.cache(megabytes)} subtitle={t.cacheHelp}>
      <Button
        label={t.clearCache}
        disabled={clearing.isPending}
        onPress={clearing.mutate}
        testID="clear-cache"
      />
    </ListRow>
  );
}
