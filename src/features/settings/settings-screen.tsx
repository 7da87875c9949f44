import type { Settings } from '@/data/user-data-types';
import { UNIT_METRIC } from '@/domain/statistics';
import { AREA_UNITS, type AreaUnit } from '@/domain/unit-price';
import { useServices } from '@/features/app-state/services';
import { useMeta } from '@/features/app-state/use-meta';
import { useLive, useWrites } from '@/features/app-state/use-user-data';
import { useColouringStore, useDefaultScheme } from '@/features/colouring/use-colouring-store';
import { Page, Screen } from '@/features/shell/screen';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';
import { Card, RowCard } from '@/ui/card';
import { Chip } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { SwitchRow } from '@/ui/switch-row';
import { CacheRow } from './cache-row';
import { MapCredits, SourceCredit } from './credits';

const LANGUAGES = ['device', 'ja', 'en'] as const;

export function SettingsScreen() {
  const [t, format] = [useMessages(settingsMessages), useFormat()];
  const { settings } = useServices().userData;
  const { language, areaUnit, analyticsConsent } = useLive(settings);
  const origin = useMeta().meta?.origin;
  const writes = useWrites();
  const update = (change: Partial<Settings>) => writes.watch(settings.update(change));
  const { chosen: colouring, choose } = useColouringStore((state) => state);

  function changeUnit(unit: AreaUnit) {
    void update({ areaUnit: unit });
    // A manual range is in the old unit's prices, so it keeps its metric.
    const follows =
      colouring?.metric === UNIT_METRIC[areaUnit] && (colouring.manualMin ?? colouring.manualMax) === null;
    if (follows) choose({ ...colouring, metric: UNIT_METRIC[unit] });
  }

  const languageNames = { device: t.deviceLanguage, ja: '日本語', en: 'English' };

  return (
    <Screen title={t.title}>
      <Page>
        {writes.error && <Notice tone="danger" title={writes.error} />}
        <Section title={t.language}>
          <Segmented
            label={t.language}
            options={LANGUAGES}
            labelOf={(key) => languageNames[key]}
            value={language}
            onChange={(chosen) => update({ language: chosen })}
          />
        </Section>
        <Section title={t.areaUnit}>
          <Segmented
            label={t.areaUnit}
            options={AREA_UNITS}
            labelOf={(unit) => format.unit[unit]}
            value={areaUnit}
            onChange={changeUnit}
          />
        </Section>
        <DefaultScheme onChange={(defaultSchemeId) => update({ defaultSchemeId })} />
        <Section title={t.dataAndPrivacy}>
          <RowCard>
            <CacheRow />
            <SwitchRow
              label={t.analytics}
              help={t.analyticsHelp}
              value={analyticsConsent}
              onChange={(chosen) => update({ analyticsConsent: chosen })}
            />
          </RowCard>
        </Section>
        <Section title={t.sources}>
          <Card>
            <SourceCredit origin={origin} />
            <MapCredits origin={origin} />
          </Card>
        </Section>
      </Page>
    </Screen>
  );
}

function DefaultScheme({ onChange }: { onChange: (id: string | null) => void }) {
  const t = useMessages(settingsMessages);
  const schemes = useLive(useServices().userData.schemes) ?? [];
  const defaultId = useDefaultScheme()?.id ?? null;
  const choose = useColouringStore((state) => state.choose);
  return (
    <Section title={t.defaultScheme} help={t.defaultSchemeHelp}>
      <Row wrap role="radiogroup" aria-label={t.defaultScheme} gap={0} style={{ columnGap: 6 }}>
        {[{ id: null, name: t.builtInScheme }, ...schemes].map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === defaultId}
            onPress={() => {
              onChange(id);
              choose(null);
            }}
          />
        ))}
      </Row>
    </Section>
  );
}
