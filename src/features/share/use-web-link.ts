import { Link, type Href } from 'expo-router';
import { useServices } from '@/features/app-state/services';

/** Gives a screen's full address in the web app, which anyone can open. */
export function useWebLink(): (href: Href) => string {
  const { webUrl } = useServices();
  return (href) => webUrl.replace(/\/$/, '') + Link.resolveHref(href);
}
