import { router } from 'expo-router';
import { useState } from 'react';
import type { Period } from '@/domain/quarter';
import { readType } from '@/domain/read-field';
import { PROPERTY_TYPES } from '@/domain/transaction';
import { OrderButton } from '@/features/area/order-button';
import { describeHalves } from '@/features/charts/change';
import { useColouring } from '@/features/colouring/use-colouring-store';
import { RoadWidthChips } from '@/features/filter/road-width-chips';
import { useFilterStore } from '@/features/filter/use-filter-store';
import type { MunicipalitySales } from '@/features/sales/municipality-sales';
import { useLanguage, useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { rankingMessages } from '@/i18n/messages/ranking';
import { termMessages } from '@/i18n/messages/terms';
import { trendMessages } from '@/i18n/messages/trends';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chips';
import { Column, layout, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { RANK_KEYS, type RankingChoices } from './use-ranking';

/** Of many municipalities, this many show at first: those nearest the centre of the search. */
const NEAREST = 2;

interface ControlsProps {
  loaded: MunicipalitySales[];
  choices: RankingChoices;
  onChange: (change: Partial<RankingChoices>) => void;
}

export function RankingControls({ period, ...props }: ControlsProps & { period: Period }) {
  const [t, trends, language] = [useMessages(rankingMessages), useMessages(trendMessages), useLanguage()];
  const { statistic, metric } = useColouring();
  const measure = useMessages(termMessages).measure(statistic, metric);
  const {
    loaded,
    choices: { by, order },
    onChange,
  } = props;
  return (
    <Column>
      {loaded.length > 1 && <MunicipalityChips {...props} />}
      <TypeChips loaded={loaded} />
      <Row wrap gap={0} style={{ columnGap: 6 }}>
        <RoadWidthChips />
      </Row>
      <Column style={{ paddingTop: 6 }}>
        <Segmented
          label={t.rankBy}
          options={RANK_KEYS}
          labelOf={(key) => t.by[key]}
          value={by}
          onChange={(next) => onChange({ by: next })}
        />
      </Column>
      <Row gap={0} style={{ justifyContent: 'space-between', marginHorizontal: -8 }}>
        {by === 'change' ? (
          <Text variant="label" style={[layout.fill, { paddingLeft: 8 }]}>
            {trends.change}
          </Text>
        ) : (
          <Button
            kind="plain"
            label={measure}
            aria-label={t.chooseMeasure(measure)}
            onPress={() => router.push('/colouring')}
            style={layout.shrink}
          />
        )}
        <OrderButton order={order} labels={t.orders[by]} onChange={(next) => onChange({ order: next })} />
      </Row>
      {by === 'change' && (
        <Text variant="caption" tone="secondary" style={{ paddingBottom: 8 }}>
          {t.changeHelp(describeHalves(period, language))}
        </Text>
      )}
    </Column>
  );
}

/** The filter's own types, less those that nobody has sold here. */
function TypeChips({ loaded }: Pick<ControlsProps, 'loaded'>) {
  const [map, terms] = [useMessages(mapMessages), useMessages(termMessages)];
  const { filter, changeFilter } = useFilterStore((state) => state);
  const offered = new Set([
    ...filter.types,
    ...loaded.flatMap(({ sales }) => sales.values('Type', readType)),
  ]);
  return (
    <ChipGroup
      label={map.types}
      options={PROPERTY_TYPES.filter((type) => offered.has(type))}
      labelOf={(type) => terms.typeShort[type]}
      selected={filter.types}
      onChange={(types) => changeFilter({ types })}
    />
  );
}

function MunicipalityChips({ loaded, choices: { within }, onChange }: ControlsProps) {
  const t = useMessages(rankingMessages);
  const [showsAll, setShowsAll] = useState(false);
  const options = [
    { code: '', label: t.everywhere },
    ...loaded.map(({ municipality }) => ({ code: municipality.code, label: t.shortName(municipality) })),
  ];
  const isFolded = !showsAll && loaded.length > NEAREST + 1;
  const shown = options.filter(({ code }, index) => !isFolded || index <= NEAREST || code === within);
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={t.municipality} style={{ columnGap: 6 }}>
      {shown.map(({ code, label }) => (
        <Chip
          key={code}
          role="radio"
          label={label}
          selected={code === within}
          onPress={() => onChange({ within: code })}
        />
      ))}
      {loaded.length > NEAREST + 1 && (
        <Button
          kind="plain"
          label={showsAll ? t.fewer : t.others(options.length - shown.length)}
          aria-label={showsAll ? t.fewer : t.showOthers(options.length - shown.length)}
          aria-expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Row>
  );
}
