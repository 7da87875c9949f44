import { useState } from 'react';
import type { Schema } from 'yup';
import { readForm } from '@/features/forms/form-rules';
import { formLink } from './form-link';
import type { LinkPart } from './link-part';

/** A screen's own choices, with the part that keeps them in its address. Each field of `schema` needs a default. */
export function useLinkedChoices<Choices extends Record<keyof Choices, string>>(
  schema: Schema<Choices>,
  initial?: Partial<Choices>,
): [Choices, (change: Partial<Choices>) => void, LinkPart] {
  const defaults: Choices = schema.getDefault();
  const [form, onRead] = useState({ ...defaults, ...initial });
  const link = formLink<Choices, Choices>({
    form,
    defaults,
    read: (linked) => readForm(schema, linked),
    onRead,
  });
  return [form, (change) => onRead({ ...form, ...change }), link];
}
