import { Link } from 'expo-router';
import { SampleBadge } from '@/features/shell/sample-badge';
import { TILE_CREDIT } from '@/i18n/credits';
import { layout, Row } from '@/ui/layout';
import { radius, themedStyles, typeScale } from '@/ui/theme';
import { useCameraStore } from './use-camera-store';

export function MapFooter() {
  const showsShoreline = useCameraStore(
    (state) => state.viewport.camera.zoom < TILE_CREDIT.shorelineBelowZoom,
  );
  return (
    <Row style={[layout.passThrough, { paddingTop: 4, paddingHorizontal: 8 }]}>
      <SampleBadge />
      <Link href={TILE_CREDIT.url} target="_blank" style={useStyles().credit}>
        {showsShoreline ? `${TILE_CREDIT.name} · ${TILE_CREDIT.shoreline}` : TILE_CREDIT.name}
      </Link>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  credit: {
    ...typeScale.tick,
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.field,
    color: theme.secondary,
    backgroundColor: theme.card,
  },
}));
