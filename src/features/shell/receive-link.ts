import { router } from 'expo-router';

/** A web address or one of the app's own scheme, with no path. */
const LINK_TO_MAP = /^(https?:\/\/[^/?#]*|[\w.+-]+:)?\/*([?#]|$)/;

/** Left alone, the router would answer a link to the map by stacking a second map on whatever is open. */
export function receiveLink({ path, initial }: { path: string; initial: boolean }): string {
  if (!initial && LINK_TO_MAP.test(path) && router.canDismiss()) router.dismissAll();
  return path;
}
