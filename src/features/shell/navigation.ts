import { router, type Href } from 'expo-router';

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const returnToMap = (): void => (router.canDismiss() ? router.dismissAll() : router.replace('/'));

/** In a wide window the map can be used beside an open panel, which the new screen then replaces. */
export function openFromMap(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}
