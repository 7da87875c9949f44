import { readTypedNumber } from '@/domain/typed-text';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { filterMessages } from '@/i18n/messages/filter';
import { inputErrorMessages } from '@/i18n/messages/input-errors';
import { questionMessages } from '@/i18n/messages/price-check';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { thisYear } from './check-form';
import type { CheckFormState } from './use-check-form';
import { useFieldNames } from './use-field-names';

export type NumberName =
  | 'landAreaSqm'
  | 'floorAreaSqm'
  | 'buildingYear'
  | 'askingPriceYen'
  | 'floorAreaRatioPct'
  | 'roadWidthM'
  | 'frontageM';

/** Says back what it understood. The main fields always have that line, so that typing moves nothing. */
export function NumberField({ name, check }: { name: NumberName; check: CheckFormState }) {
  const { form, draft, errors, unit, onChange } = check;
  const [t, format, { priceUnit }] = [
    useMessages(questionMessages),
    useFormat(),
    useMessages(filterMessages),
  ];
  const errorText = {
    ...useMessages(inputErrorMessages),
    notANumber: name === 'buildingYear' ? t.notAYear : t.notAboveZero,
  };
  const label = useFieldNames(draft.type)[name];
  const [value, error] = [draft[name], errors[name]];

  function particulars(): Partial<TextFieldProps> {
    switch (name) {
      case 'landAreaSqm':
      case 'floorAreaSqm': {
        const otherUnit = unit === 'sqm' ? 'tsubo' : 'sqm';
        const namesItsUnit = Number.isNaN(readTypedNumber(form[name]));
        return {
          unit: format.unit[unit],
          hint: value
            ? `= ${format.area(value, namesItsUnit ? unit : otherUnit)}`
            : t.example(unit === 'sqm' ? '70' : '20'),
        };
      }
      case 'buildingYear':
        return {
          inputMode: 'numeric',
          hint: value ? t.yearHint(value, thisYear() - value) : t.example('2005'),
        };
      case 'askingPriceYen':
        return { unit: priceUnit, hint: value ? format.yen(value) : t.optional };
      default:
        return { unit: name === 'floorAreaRatioPct' ? '%' : 'm' };
    }
  }

  const props = particulars();
  return (
    <TextField
      testID={name}
      label={label}
      aria-label={props.unit ? `${label} (${props.unit})` : label}
      inputMode="decimal"
      autoCorrect={false}
      autoComplete="off"
      value={form[name]}
      onChangeText={(text) => onChange({ [name]: text })}
      error={error && errorText[error]}
      {...props}
    />
  );
}
