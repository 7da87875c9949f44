import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { SalesLoad } from '@/features/sales/use-sales';
import { openFromMap } from '@/features/shell/navigation';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Column, layout, Row } from '@/ui/layout';
import { TOUCH_SIZE, useTheme } from '@/ui/theme';
import { LocationButton } from './location-button';
import { useCameraStore } from './use-camera-store';
import { useMapActions } from './use-map-actions';
import { useSearchStore } from './use-search-store';

/** What the thumb reaches: the search button, and the round buttons at the right. */
export function BottomControls({ load }: { load: SalesLoad }) {
  const t = useMessages(mapMessages);
  const { codes, isStarting } = useSearchStore((state) => state);
  const viewport = useCameraStore((state) => state.viewport);
  const { search } = useMapActions();
  const isBusy = isStarting || load.pendingCount > 0;
  const progress = isStarting ? '' : ` ${codes.length - load.pendingCount}/${codes.length}`;
  return (
    <Row
      align="flex-end"
      style={[layout.passThrough, { padding: 12, paddingLeft: TOUCH_SIZE + 20, paddingBottom: 8 }]}
    >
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
  );
}
