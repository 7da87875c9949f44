import type { FormErrors } from '@/features/forms/form-rules';
import type { LinkParams, LinkPart } from './link-part';

type Field = string | string[] | boolean;

function readParam(text: string, like: Field): unknown {
  if (Array.isArray(like)) return Array.from(new Set(text.split(',')));
  return typeof like === 'boolean' && text === 'true' ? true : text;
}

interface FormLink<Form, Value> {
  form: Form;
  defaults: Form;
  read: (form: Form) => { value: Value | null; errors: FormErrors };
  onRead: (value: Value) => void;
}

/** Puts a form's fields in the address, so that a link is checked by the same rules as the form. */
export function formLink<Form extends Record<keyof Form, Field>, Value>(
  link: FormLink<Form, Value>,
): LinkPart {
  const { form, defaults, read, onRead } = link;
  const names = Object.keys(defaults) as (keyof Form & string)[];
  const written = (name: keyof Form) =>
    String(form[name]) === String(defaults[name]) ? undefined : String(form[name]);

  function apply(params: LinkParams, ignored: string[] = []): string[] {
    const given = names.filter((name) => params[name] !== undefined && !ignored.includes(name));
    const fields = given.map((name) => [name, readParam(params[name]!, defaults[name])]);
    const { value, errors } = read({ ...defaults, ...Object.fromEntries(fields) });
    if (value) {
      onRead(value);
      return ignored;
    }
    const broken = given.filter((name) => errors[name]);
    return apply(params, [...ignored, ...(broken.length > 0 ? broken : given)]);
  }

  return { params: Object.fromEntries(names.map((name) => [name, written(name)])), apply };
}
