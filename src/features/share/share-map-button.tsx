import { paramsOf } from '@/features/links/link-part';
import { useMapLinkParts } from '@/features/map/use-map-link';
import { useMessages } from '@/i18n/language';
import { shareMessages } from '@/i18n/messages/share';
import { ShareButton } from './share-button';

/** Shares the map's view, search, filter and colouring, from any screen. */
export function ShareMapButton() {
  const { shareMap } = useMessages(shareMessages);
  const params = paramsOf(useMapLinkParts());
  return <ShareButton href={{ pathname: '/', params }} label={shareMap} />;
}
