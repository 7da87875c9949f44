import { MAX_CLASSES, MIN_CLASSES, SCALE_TYPES } from '@/domain/colouring';
import { METRICS, STATISTICS } from '@/domain/statistics';
import { RangeFields, type FormProps } from '@/features/forms/range-fields';
import { useMessages } from '@/i18n/language';
import { colouringMessages } from '@/i18n/messages/colouring';
import { commonMessages } from '@/i18n/messages/common';
import { filterMessages } from '@/i18n/messages/filter';
import { termMessages } from '@/i18n/messages/terms';
import { Column, Row } from '@/ui/layout';
import { Fold, Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Stepper } from '@/ui/stepper';
import { NO_MANUAL_RANGE, type ColouringForm } from './colouring-form';
import { RampPicker } from './ramp-picker';

function ClassStepper({ form, onChange }: FormProps<ColouringForm>) {
  const t = useMessages(colouringMessages);
  return (
    <Stepper
      label={t.classes}
      value={Number(form.classes)}
      min={MIN_CLASSES}
      max={MAX_CLASSES}
      onChange={(classes) => onChange({ classes: String(classes) })}
    />
  );
}

/** Change has one measure and one ramp, centred on zero, so only its classes can be chosen. */
export function ChangeFields(fields: FormProps<ColouringForm>) {
  return (
    <Section title={useMessages(colouringMessages).classes}>
      <Row>
        <ClassStepper {...fields} />
      </Row>
    </Section>
  );
}

export function LevelFields(fields: FormProps<ColouringForm>) {
  const [t, terms] = [useMessages(colouringMessages), useMessages(termMessages)];
  const [common, { priceUnit }] = [useMessages(commonMessages), useMessages(filterMessages)];
  const { form, onChange } = fields;
  return (
    <>
      <Section title={t.metric}>
        <Segmented
          label={t.metric}
          options={METRICS}
          labelOf={(key) => terms.metric[key]}
          value={form.metric}
          onChange={(metric) => metric !== form.metric && onChange({ metric, ...NO_MANUAL_RANGE })}
        />
        <Segmented
          label={t.statistic}
          options={STATISTICS}
          labelOf={(key) => terms.statistic[key]}
          value={form.statistic}
          onChange={(statistic) => onChange({ statistic })}
        />
      </Section>
      <Section title={t.classes} help={t.scaleHelp[form.scaleType]}>
        <Row>
          <ClassStepper {...fields} />
          <Column fill>
            <Segmented
              label={t.scale}
              options={SCALE_TYPES}
              labelOf={(key) => t.scales[key]}
              value={form.scaleType}
              onChange={(scaleType) => onChange({ scaleType })}
            />
          </Column>
        </Row>
      </Section>
      <Section title={t.ramp}>
        <RampPicker value={form.ramp} onChange={(ramp) => onChange({ ramp })} />
      </Section>
      <Fold label={common.more} hasContent={!!(form.manualMin || form.manualMax)}>
        <RangeFields
          {...fields}
          name="manual"
          title={t.manualRange}
          help={t.manualRangeHelp}
          unit={priceUnit}
        />
      </Fold>
    </>
  );
}
