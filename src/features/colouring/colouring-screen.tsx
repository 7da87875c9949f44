import { useState } from 'react';
import { View } from 'react-native';
import { MAX_SCHEMES } from '@/data/user-data-types';
import { COLOURING_MODES, type Colouring } from '@/domain/colouring';
import { useServices } from '@/features/app-state/services';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { useSetting } from '@/features/app-state/use-user-data';
import { NamedListSection } from '@/features/forms/named-list-section';
import type { FormProps } from '@/features/forms/range-fields';
import { useSearchedCodes } from '@/features/map/use-search-store';
import { useResults } from '@/features/sales/use-results';
import { Page, Screen } from '@/features/shell/screen';
import { useMessages } from '@/i18n/language';
import { colouringMessages } from '@/i18n/messages/colouring';
import { Card } from '@/ui/card';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { PAGE_MARGIN } from '@/ui/theme';
import { ChangeFields, LevelFields } from './colouring-fields';
import { NO_MANUAL_RANGE, readColouringForm, toColouringForm, type ColouringForm } from './colouring-form';
import { Legend } from './legend';
import { useColouring, useColouringStore } from './use-colouring-store';
import { useBlankShading, useShading } from './use-shading';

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
  const t = useMessages(colouringMessages);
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
        <Section title={t.mode} help={form.mode === 'change' ? t.changeHelp : undefined}>
          <Segmented
            label={t.mode}
            options={COLOURING_MODES}
            labelOf={(key) => t.modes[key]}
            value={form.mode}
            onChange={(mode) => onChange({ mode })}
          />
        </Section>
        {form.mode === 'change' ? <ChangeFields {...fields} /> : <LevelFields {...fields} />}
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
  const blank = useBlankShading();
  const shading = useShading(useResults(useSearchedCodes()));
  return (
    <View style={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: 10 }}>
      <Card style={{ paddingVertical: 10 }}>
        <Legend shading={shading ?? blank} />
      </Card>
    </View>
  );
}
