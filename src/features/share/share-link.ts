import { Platform, Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied';

/** Android's share sheet takes a link only as text. */
export async function shareLink(url: string, title: string): Promise<ShareOutcome> {
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }, { subject: title });
  return 'offered';
}
