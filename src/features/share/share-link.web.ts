import type { ShareOutcome } from './share-link';

/** A touch screen gets its share sheet. At a desk, a link is more use on the clipboard. */
export async function shareLink(url: string, title: string): Promise<ShareOutcome> {
  if ('share' in navigator && matchMedia('(pointer: coarse)').matches) {
    const wasOffered = await navigator.share({ url, title }).then(
      () => true,
      (error: Error) => error.name === 'AbortError',
    );
    if (wasOffered) return 'offered';
  }
  await navigator.clipboard.writeText(url);
  return 'copied';
}
