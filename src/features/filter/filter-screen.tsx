import { useMemo } from 'react';
import { MAX_PRESETS } from '@/data/user-data-types';
import type { Filter } from '@/domain/filter';
import { defineStore } from '@/features/app-state/define-store';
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
import { BLANK_FILTER_FORM, readFilterForm, toFilterForm, type FilterForm } from './filter-form';
import { MatchCount } from './match-count';
import { useFilterStore } from './use-filter-store';

interface DraftState {
  draft: { form: FilterForm; of: Filter } | null;
  setDraft: (form: FilterForm, of: Filter) => void;
}

/** What was typed outlives the sheet, so that a stray swipe loses nothing. */
const useDraftStore = defineStore<DraftState>(() => (set) => ({
  draft: null,
  setDraft: (form, of) => set({ draft: { form, of } }),
}));

export function FilterScreen() {
  const t = useMessages(filterMessages);
  const track = useAnalytics();
  const { presets } = useServices().userData;
  const { filter: applied, changeFilter } = useFilterStore((state) => state);
  const { draft, setDraft } = useDraftStore((state) => state);
  const form = useMemo(() => (draft?.of === applied ? draft.form : toFilterForm(applied)), [draft, applied]);
  const { value: filter, errors } = useMemo(() => readFilterForm(form), [form]);
  const onChange = (change: Partial<FilterForm>) => setDraft({ ...form, ...change }, applied);

  function apply() {
    if (!filter) return;
    changeFilter(filter);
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
        <MainFilterFields form={form} errors={errors} onChange={onChange} />
        <MoreFilterFields form={form} errors={errors} onChange={onChange} />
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
