import { rollups, sum } from 'd3-array';
import { useMemo } from 'react';
import type { PropertyType } from '@/domain/transaction';
import { sortedBy } from '@/domain/trends/ordering';
import { rowsByType, type SaleSet } from '@/domain/trends/sale-set';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { termMessages } from '@/i18n/messages/terms';
import { Chip } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { useChartChoices } from './chart-choices';

export interface TypeChoice {
  /** Those with sales, commonest first. */
  types: PropertyType[];
  type: PropertyType;
  choose: (type: PropertyType) => void;
}

/** Figures over time keep to one property type: the commonest, until another is chosen. */
export function useTypeChoice(sets: readonly SaleSet[]): TypeChoice {
  const [{ chartType: chosen }, onChange] = useChartChoices();
  const choose = (chartType: PropertyType) => onChange({ chartType });
  const types = useMemo(() => {
    const counts = rollups(
      sets.flatMap((set) => Array.from(rowsByType(set))),
      (groups) => sum(groups, ([, rows]) => rows.length),
      ([type]) => type,
    );
    return sortedBy(counts, ([, count]) => count, 'descending').map(([type]) => type);
  }, [sets]);
  return { types, type: types.find((type) => type === chosen) ?? types[0] ?? 'other', choose };
}

export function TypeSwitch({ choice: { types, type, choose } }: { choice: TypeChoice }) {
  const [map, terms] = [useMessages(mapMessages), useMessages(termMessages)];
  if (types.length < 2) return null;
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={map.types} style={{ columnGap: 4 }}>
      {types.map((each) => (
        <Chip
          key={each}
          role="radio"
          label={terms.typeShort[each]}
          selected={each === type}
          onPress={() => choose(each)}
        />
      ))}
    </Row>
  );
}
