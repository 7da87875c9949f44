import type { TextInputProps } from 'react-native';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { inputErrorMessages } from '@/i18n/messages/input-errors';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import type { FormErrors } from './form-rules';

/** What the parts of a form are given. */
export interface FormProps<Form> {
  form: Form;
  errors: FormErrors;
  onChange: (change: Partial<Form>) => void;
  /** Enter, in a field. */
  onSubmit?: () => void;
}

type RangeForm<Name extends string> = Record<`${Name}${'Min' | 'Max'}`, string>;

interface RangeFieldsProps<Name extends string> extends FormProps<RangeForm<NoInfer<Name>>> {
  /** The form's fields are this with `Min` and `Max`. */
  name: Name;
  title: string;
  unit: string;
  help?: string;
  inputMode?: TextInputProps['inputMode'];
  /** Says back what was understood. */
  hintOf?: (text: string) => string | undefined;
}

export function RangeFields<Name extends string>(props: RangeFieldsProps<Name>) {
  const { name, title, unit, help, inputMode = 'decimal', hintOf, form, errors, onChange } = props;
  const [common, errorText] = [useMessages(commonMessages), useMessages(inputErrorMessages)];

  function field(end: 'Min' | 'Max', label: string) {
    const key = `${name}${end}` as const;
    return (
      <Column fill>
        <TextField
          testID={key}
          label={label}
          aria-label={`${title}: ${label} (${unit})`}
          unit={unit}
          inputMode={inputMode}
          autoCorrect={false}
          onSubmitEditing={props.onSubmit}
          value={form[key]}
          onChangeText={(text) => onChange({ [key]: text } as Partial<typeof form>)}
          error={errors[key] && errorText[errors[key]]}
          hint={hintOf?.(form[key])}
        />
      </Column>
    );
  }

  return (
    <Section title={title} help={help}>
      <Row align="flex-start" gap={12}>
        {field('Min', common.minimum)}
        {field('Max', common.maximum)}
      </Row>
    </Section>
  );
}
