import { object } from 'yup';
import {
  BUILT_IN_COLOURING,
  COLOURING_MODES,
  MAX_CLASSES,
  MIN_CLASSES,
  RAMPS,
  SCALE_TYPES,
  type Colouring,
} from '@/domain/colouring';
import { METRICS, STATISTICS } from '@/domain/statistics';
import {
  because,
  choiceField,
  notBelow,
  numberField,
  priceField,
  priceText,
  readForm,
} from '@/features/forms/form-rules';

/** A colouring as it is typed, or written in a link. The manual range counts in ¥10,000. */
export type ColouringForm = {
  [Field in keyof Colouring]: Colouring[Field] extends number | null ? string : Colouring[Field];
};

const schema = object({
  mode: choiceField(COLOURING_MODES),
  metric: choiceField(METRICS),
  statistic: choiceField(STATISTICS),
  classes: numberField(MAX_CLASSES)
    .min(MIN_CLASSES, because('unknownChoice'))
    .integer(because('notWhole'))
    .required(because('required')),
  ramp: choiceField(RAMPS),
  scaleType: choiceField(SCALE_TYPES),
  manualMin: priceField(),
  manualMax: priceField().test(notBelow('manualMin')),
});

export const readColouringForm = (form: ColouringForm) => readForm<Colouring>(schema, form);

export const toColouringForm = (colouring: Colouring): ColouringForm => ({
  ...colouring,
  classes: String(colouring.classes),
  manualMin: priceText(colouring.manualMin),
  manualMax: priceText(colouring.manualMax),
});

export const BUILT_IN_COLOURING_FORM = toColouringForm(BUILT_IN_COLOURING);

export const NO_MANUAL_RANGE = { manualMin: '', manualMax: '' };
