import { defineMessages } from '../language';

export const shareMessages = defineMessages({
  en: {
    share: 'Share a link',
    shareMap: 'Share this map',
    copied: 'Link copied',
    failed: 'Could not share the link.',
  },
  ja: {
    share: 'リンクを共有',
    shareMap: 'この地図を共有',
    copied: 'リンクをコピーしました',
    failed: 'リンクを共有できませんでした。',
  },
});
