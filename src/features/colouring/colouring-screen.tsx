import { useState } from 'react';
import { View } from 'react-native';
import { MAX_SCHEMES } from '@/data/user-data-types';
import { MAX_CLASSES, MIN_CLASSES, SCALE_TYPES, type Colouring } from '@/domain/colouring';
import { rampColours } from '@/domain/ramps';
import { METRICS, STATISTICS } from '@/domain/statistics';
import { useServices } from '@/features/app-state/services';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { useSetting } from '@/features/app-state/use-user-data';
import { NamedListSection } from '@/features/forms/named-list-section';
import { RangeFields, type FormProps } from '@/features/forms/range-fields';
import { useSearchedCodes } from '@/features/map/use-search-store';
import { useResults } from '@/features/sales/use-results';
import { Page, Screen } from '@/features/shell/screen';
import { useMessages } from '@/i18n/language';
import { colouringMessages } from '@/i18n/messages/colouring';
import { commonMessages } from '@/i18n/messages/common';
import { filterMessages } from '@/i18n/messages/filter';
import { termMessages } from '@/i18n/messages/terms';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Fold, Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Stepper } from '@/ui/stepper';
import { PAGE_MARGIN } from '@/ui/theme';
import { readColouringForm, toColouringForm, type ColouringForm } from './colouring-form';
import { Legend } from './legend';
import { RampPicker } from './ramp-picker';
import { useColouring, useColouringStore } from './use-colouring-store';
import { useShading } from './use-shading';

const NO_MANUAL_RANGE = { manualMin: '', manualMax: '' };

/** Every change goes straight to the map. While the manual range has an error, the map does without it. */
function useLiveForm(): FormProps<ColouringForm> {
  const colouring = useColouring();
  const choose = useColouringStore((state) => state.choose);
  const [draft, setDraft] = useState<{ form: ColouringForm; of: Colouring | null }>();
  const form = draft?.of === colouring ? draft.form : toColouringForm(colouring);

  function onChange(change: Partial<ColouringForm>) {
    const next = { ...form, ...change };
    const chosen = readColouringForm(next).value ?? readColouringForm({ ...next, ...NO_MANUAL_RANGE }).value;
    setDraft({ form: next, of: chosen });
    choose(chosen);
  }
  return { form, errors: readColouringForm(form).errors, onChange };
}

export function ColouringScreen() {
  const [t, terms, common] = [
    useMessages(colouringMessages),
    useMessages(termMessages),
    useMessages(commonMessages),
  ];
  const { priceUnit } = useMessages(filterMessages);
  const { schemes } = useServices().userData;
  const defaultSchemeId = useSetting('defaultSchemeId');
  const choose = useColouringStore((state) => state.choose);
  const fields = useLiveForm();
  const { form, onChange } = fields;
  useEventOnOpen('colouring');

  return (
    <Screen title={t.title}>
      <LegendPreview />
      <Page>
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
            <Stepper
              label={t.classes}
              value={Number(form.classes)}
              min={MIN_CLASSES}
              max={MAX_CLASSES}
              onChange={(classes) => onChange({ classes: String(classes) })}
            />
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
        <NamedListSection
          list={schemes}
          limit={MAX_SCHEMES}
          words={t.schemes}
          value={readColouringForm(form).value}
          onLoad={choose}
          onDeleted={({ id }) => id === defaultSchemeId && choose(null)}
        />
      </Page>
    </Screen>
  );
}

/** Before any search there are no figures, so it shows the colours alone. */
function LegendPreview() {
  const { statistic, metric, ramp, classes } = useColouring();
  const title = useMessages(termMessages).measure(statistic, metric);
  const shading = useShading(useResults(useSearchedCodes()));
  return (
    <View style={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: 10 }}>
      <Card style={{ paddingVertical: 10 }}>
        <Legend shading={shading ?? { title, colours: rampColours(ramp, classes), labels: [] }} />
      </Card>
    </View>
  );
}
