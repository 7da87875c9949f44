import { defineMessages } from '../language';

export const savedMessages = defineMessages({
  en: {
    title: 'Saved',
    empty: 'No saved transactions yet',
    emptyHelp: 'Tap the star on a transaction to keep it here, with a note.',
    unsave: 'Unsave',
    addNote: 'Add a note',
    noteSaves: 'Add a note to save it',
    confirmUnsave: 'Delete this and its note from Saved?',
    noteTooLong: (limit: number, over: number) =>
      `A note can be ${limit} characters at most. The last ${over} will not be saved.`,
  },
  ja: {
    title: '保存済み',
    empty: '保存した取引はまだありません',
    emptyHelp: '取引の詳細で星をタップすると、メモと一緒にここに保存できます。',
    unsave: '保存を解除',
    addNote: 'メモを追加',
    noteSaves: 'メモを書くと保存されます',
    confirmUnsave: 'メモごと保存済みから削除しますか？',
    noteTooLong: (limit, over) => `メモは${limit}文字までです。末尾の${over}文字は保存されません。`,
  },
});
