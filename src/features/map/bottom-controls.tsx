import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useServices } from '@/features/app-state/services';
import type { SalesLoad } from '@/features/sales/use-sales';
import { openFromMap } from '@/features/shell/navigation';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Column, layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { TOUCH_SIZE, useTheme } from '@/ui/theme';
import { LocationButton } from './location-button';
import { MAX_MUNICIPALITIES, searchableCamera } from './searchable-view';
import { useCameraStore } from './use-camera-store';
import { useMapActions } from './use-map-actions';
import { useSearchStore, type Refusal } from './use-search-store';

/** What the thumb reaches: the search button, and the round buttons at the right. */
export function BottomControls({ load }: { load: SalesLoad }) {
  const t = useMessages(mapMessages);
  const { codes, refusal, isStarting } = useSearchStore((state) => state);
  const viewport = useCameraStore((state) => state.viewport);
  const { search } = useMapActions();
  const isBusy = isStarting || load.pendingCount > 0;
  const progress = isStarting ? '' : ` ${codes.length - load.pendingCount}/${codes.length}`;
  return (
    <>
      <Row align="flex-end" style={[layout.passThrough, { paddingLeft: TOUCH_SIZE + 8 }]}>
        <Column fill align="center" style={layout.passThrough}>
          <Button
            testID="search-area"
            kind="primary"
            label={isBusy ? t.searching + progress : t.searchArea}
            aria-busy={isBusy}
            onPress={() => search(viewport)}
            style={{ boxShadow: useTheme().shadow }}
          />
        </Column>
        <Column gap={8} style={layout.passThrough}>
          <IconButton
            kind="floating"
            icon={Settings}
            label={t.settings}
            onPress={() => openFromMap('/settings')}
            testID="open-settings"
          />
          <IconButton
            kind="floating"
            icon={Star}
            label={t.saved}
            onPress={() => openFromMap('/saved')}
            testID="open-saved"
          />
          <LocationButton />
        </Column>
      </Row>
      {refusal && <RefusalNotice refusal={refusal} />}
    </>
  );
}

function RefusalNotice({ refusal }: { refusal: Refusal }) {
  const t = useMessages(mapMessages);
  const { geography } = useServices();
  const viewport = useCameraStore((state) => state.viewport);
  const { search, moveAndSearch } = useMapActions();
  const zoomIn = () => searchableCamera(geography, viewport).then(moveAndSearch, () => search(viewport));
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
