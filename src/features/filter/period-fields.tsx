import { useState } from 'react';
import { FIRST_QUARTER } from '@/domain/mlit-row';
import {
  DEFAULT_PERIOD_QUARTERS,
  MAX_PERIOD_QUARTERS,
  parseQuarterKey,
  periodEnding,
  quarterInJapan,
  quarterNumberOf,
  quarterOf,
  yearOf,
  type Period,
  type Quarter,
} from '@/domain/quarter';
import { useMeta } from '@/features/app-state/use-meta';
import type { FormProps } from '@/features/forms/range-fields';
import { useFillingNote } from '@/features/sales/use-filling-note';
import { useMessages } from '@/i18n/language';
import { filterMessages } from '@/i18n/messages/filter';
import { inputErrorMessages } from '@/i18n/messages/input-errors';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import { periodFields, type FilterForm } from './filter-form';

const RECENT_LENGTHS = [4, DEFAULT_PERIOD_QUARTERS, MAX_PERIOD_QUARTERS];

export function PeriodFields({ form, errors, onChange }: FormProps<FilterForm>) {
  const [t, errorText] = [useMessages(filterMessages), useMessages(inputErrorMessages)];
  const [current] = useState(() => quarterInJapan(Date.now()));
  const newest = useMeta().meta?.newestQuarter ?? current;
  const latest = periodEnding(newest, DEFAULT_PERIOD_QUARTERS);
  const period = {
    from: parseQuarterKey(form.from) ?? latest.from,
    to: parseQuarterKey(form.to) ?? latest.to,
  };
  const error = errors.from ?? errors.to;

  const setPeriod = (next: Period) =>
    onChange(periodFields(next.from === latest.from && next.to === latest.to ? null : next));

  return (
    <Section title={t.period} help={useFillingNote(period)}>
      <Segmented
        label={t.period}
        options={RECENT_LENGTHS}
        labelOf={(quarters) => t.lastYears(quarters / 4)}
        value={period.to === newest ? period.to - period.from + 1 : null}
        onChange={(quarters) => setPeriod(periodEnding(newest, quarters))}
      />
      <QuarterField
        label={t.from}
        value={period.from}
        last={current}
        onChange={(from) => setPeriod({ ...period, from })}
      />
      <QuarterField
        label={t.to}
        value={period.to}
        last={current}
        onChange={(to) => setPeriod({ ...period, to })}
      />
      <FieldError message={error && errorText[error]} />
    </Section>
  );
}

interface QuarterFieldProps {
  label: string;
  value: Quarter;
  last: Quarter;
  onChange: (quarter: Quarter) => void;
}

function QuarterField({ label, value, last, onChange }: QuarterFieldProps) {
  const t = useMessages(filterMessages);
  const [year, quarterNumber] = [yearOf(value), quarterNumberOf(value)];
  return (
    <Column gap={4}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Row>
        <Stepper
          label={t.yearOf(label)}
          value={year}
          min={yearOf(FIRST_QUARTER['01'])}
          max={yearOf(last)}
          onChange={(next) => onChange(quarterOf(next, quarterNumber))}
        />
        <Column fill>
          <Segmented
            label={t.quarterOf(label)}
            options={[1, 2, 3, 4]}
            labelOf={(number) => `Q${number}`}
            value={quarterNumber}
            onChange={(next) => onChange(quarterOf(year, next))}
          />
        </Column>
      </Row>
    </Column>
  );
}
