import { useLocalSearchParams, useSegments, type Href } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { shareMessages } from '@/i18n/messages/share';
import { IconButton } from '@/ui/icon-button';
import { showToast } from '@/ui/toast';
import { shareLink } from './share-link';
import { useWebLink } from './use-web-link';

interface ShareButtonProps {
  /** Goes with the link, as a mail's subject does. */
  title?: string;
  /** By default, the address of the screen that holds the button. */
  href?: Href;
  label?: string;
}

export function ShareButton({ title, href, label }: ShareButtonProps) {
  const [t, { appName }] = [useMessages(shareMessages), useMessages(commonMessages)];
  const linkTo = useWebLink();
  const ownHref = { pathname: `/${useSegments().join('/')}`, params: useLocalSearchParams() };

  function share() {
    shareLink(linkTo(href ?? ownHref), title ? `${title} · ${appName}` : appName).then(
      (outcome) => outcome === 'copied' && showToast(t.copied),
      () => showToast(t.failed),
    );
  }

  return <IconButton testID="share" icon={Share} label={label ?? t.share} onPress={share} />;
}
