import { defineMessages } from '../language';

export const savedMessages = defineMessages({
  en: {
    title: 'Saved',
    empty: 'No saved transactions yet',
    emptyHelp: 'Tap the star on a transaction or a price check to keep it here, with a note.',
    priceChecks: 'Price checks',
    transactions: 'Transactions',
    editNote: (note: string) => `Edit the note: ${note}`,
    unreadable:
      'What you saved could not be read. Nothing has been changed: close the app and open it again.',
    unsave: 'Unsave',
    addNote: 'Add a note',
    noteSaves: 'Add a note to save it',
    confirmUnsave: 'Delete this and its note from Saved?',
    noteTooLong: (limit: number, over: number) =>
      `A note can be ${limit} characters at most. Remove ${over} to save it.`,
  },
  ja: {
    title: '保存済み',
    empty: '保存した取引はまだありません',
    emptyHelp: '取引の詳細や価格チェックで星をタップすると、メモと一緒にここに保存できます。',
    priceChecks: '価格チェック',
    transactions: '取引',
    editNote: (note) => `メモを編集：${note}`,
    unreadable: '保存した内容を読み込めませんでした。内容は変更されていません。アプリを開き直してください。',
    unsave: '保存を解除',
    addNote: 'メモを追加',
    noteSaves: 'メモを書くと保存されます',
    confirmUnsave: 'メモごと保存済みから削除しますか？',
    noteTooLong: (limit, over) => `メモは${limit}文字までです。保存するには${over}文字減らしてください。`,
  },
});
