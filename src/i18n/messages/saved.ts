import { defineMessages } from '../language';

export const savedMessages = defineMessages({
  en: {
    title: 'Saved',
    empty: 'No saved transactions yet',
    emptyHelp: 'Tap the star on a transaction or a price check to keep it here, with a note.',
    priceChecks: 'Price checks',
    transactions: 'Transactions',
    editNote: (note: string) => `Edit the note: ${note}`,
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
    emptyHelp: '取引の詳細や価格チェックで星をタップすると、メモと一緒にここに保存できます。',
    priceChecks: '価格チェック',
    transactions: '取引',
    editNote: (note) => `メモを編集：${note}`,
    unsave: '保存を解除',
    addNote: 'メモを追加',
    noteSaves: 'メモを書くと保存されます',
    confirmUnsave: 'メモごと保存済みから削除しますか？',
    noteTooLong: (limit, over) => `メモは${limit}文字までです。末尾の${over}文字は保存されません。`,
  },
});
