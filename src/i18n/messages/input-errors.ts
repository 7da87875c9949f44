import { MAX_PERIOD_QUARTERS } from '@/domain/quarter';
import { defineMessages } from '../language';

export const inputErrorMessages = defineMessages({
  en: {
    required: 'Fill this in.',
    notANumber: 'Enter a number, such as 60.',
    notAPrice: 'Enter a price such as 5000, 5000万 or 1.2億.',
    notWhole: 'Enter a whole number.',
    tooLarge: 'That is too large. Check the unit.',
    minAboveMax: 'The minimum is above the maximum.',
    unknownChoice: 'That is not one of the choices.',
    notAQuarter: 'Write a quarter as 2024Q2.',
    beforeRecords: 'The records begin in 2005 Q3.',
    inTheFuture: 'That is in the future.',
    periodReversed: 'The start is later than the end.',
    periodTooLong: `A period can be ${MAX_PERIOD_QUARTERS} quarters at most.`,
    nameTooLong: 'A name can be 40 characters at most.',
  },
  ja: {
    required: '入力してください。',
    notANumber: '「60」のように数値で入力してください。',
    notAPrice: '「5000」「5000万」「1.2億」のように入力してください。',
    notWhole: '整数で入力してください。',
    tooLarge: '値が大きすぎます。単位を確認してください。',
    minAboveMax: '下限が上限を超えています。',
    unknownChoice: '選択肢にない値です。',
    notAQuarter: '四半期は「2024Q2」のように指定してください。',
    beforeRecords: '記録は2005年Q3からです。',
    inTheFuture: '未来の時期は指定できません。',
    periodReversed: '開始が終了より後になっています。',
    periodTooLong: `期間は${MAX_PERIOD_QUARTERS}四半期までです。`,
    nameTooLong: '名前は40文字までです。',
  },
});

export type InputError = keyof typeof inputErrorMessages.en;
