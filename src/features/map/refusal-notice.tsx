import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useServices } from '@/features/app-state/services';
import { openFromMap } from '@/features/shell/navigation';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { MAX_MUNICIPALITIES, searchableCamera } from './searchable-view';
import { useCameraStore } from './use-camera-store';
import { useMapActions } from './use-map-actions';
import { useSearchStore } from './use-search-store';

/** Says why the view was not searched, and offers the ways on. */
export function RefusalNotice() {
  const t = useMessages(mapMessages);
  const { geography } = useServices();
  const refusal = useSearchStore((state) => state.refusal);
  const viewport = useCameraStore((state) => state.viewport);
  const { search, moveAndSearch } = useMapActions();
  const zoomIn = () => searchableCamera(geography, viewport).then(moveAndSearch, () => search(viewport));
  if (!refusal) return null;
  return (
    <Notice
      floating
      title={t[refusal]}
      detail={refusal === 'tooWide' ? t.tooWideHelp(MAX_MUNICIPALITIES) : undefined}
    >
      {refusal === 'tooWide' && (
        <Button icon={ZoomIn} label={t.zoomInHere} onPress={zoomIn} testID="zoom-to-search" />
      )}
      <Button kind="quiet" label={t.findPlace} onPress={() => openFromMap('/search')} />
    </Notice>
  );
}
