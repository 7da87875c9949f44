import { useMemo } from 'react';
import { MAX_PRESETS } from '@/data/user-data-types';
import { useServices } from '@/features/app-state/services';
import { useAnalytics } from '@/features/app-state/use-analytics';
import { NamedListSection } from '@/features/forms/named-list-section';
import { goBack } from '@/features/shell/navigation';
import { Page, Screen } from '@/features/shell/screen';
import { useMessages } from '@/i18n/language';
import { filterMessages } from '@/i18n/messages/filter';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { MainFilterFields, MoreFilterFields } from './filter-fields';
import { BLANK_FILTER_FORM, readFilterForm, toFilterForm } from './filter-form';
import { MatchCount } from './match-count';
import { useFilterDraft } from './use-filter-draft';
import { useFilterStore } from './use-filter-store';

export function FilterScreen() {
  const t = useMessages(filterMessages);
  const track = useAnalytics();
  const { presets } = useServices().userData;
  const changeFilter = useFilterStore((state) => state.changeFilter);
  const { form, onChange, discard } = useFilterDraft();
  const { value: filter, errors } = useMemo(() => readFilterForm(form), [form]);

  function apply() {
    if (!filter) return;
    changeFilter(filter);
    discard();
    track('filter');
    goBack();
  }

  const footer = (
    <>
      <MatchCount filter={filter} />
      <Row>
        <Button
          kind="quiet"
          label={t.reset}
          onPress={() => onChange(BLANK_FILTER_FORM)}
          testID="reset-filter"
        />
        <Button
          kind="primary"
          label={t.apply}
          disabled={!filter}
          onPress={apply}
          style={layout.fill}
          testID="apply-filter"
        />
      </Row>
    </>
  );

  return (
    <Screen title={t.title} footer={footer}>
      <Page>
        <MainFilterFields form={form} errors={errors} onChange={onChange} onSubmit={apply} />
        <MoreFilterFields form={form} errors={errors} onChange={onChange} onSubmit={apply} />
        <NamedListSection
          list={presets}
          limit={MAX_PRESETS}
          words={t.presets}
          value={filter}
          onLoad={(preset) => onChange(toFilterForm(preset))}
        />
      </Page>
    </Screen>
  );
}
