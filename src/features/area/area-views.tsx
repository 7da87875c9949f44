import { useMemo } from 'react';
import { ofType } from '@/domain/trends/sale-set';
import { HistogramChart } from '@/features/charts/histogram-chart';
import { TypeSwitch, useTypeChoice } from '@/features/charts/type-switch';
import { usePublishedPeriod } from '@/features/charts/use-published-period';
import { useColouring } from '@/features/colouring/use-colouring-store';
import type { SalesLoad } from '@/features/sales/use-sales';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/area';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { AreaFigures } from './area-figures';
import { AreaTrend, RecentMedians } from './area-movement';
import { TypeBreakdown } from './type-breakdown';
import type { Area } from './use-area';

export const AREA_VIEWS = ['summary', 'trend', 'spread'] as const;
type AreaView = (typeof AREA_VIEWS)[number];

interface AreaViewsProps {
  area: Area;
  load: SalesLoad;
  view: AreaView;
  onChange: (view: AreaView) => void;
}

/** The figures and the two charts take turns, so that the rows stay near. */
export function AreaViews({ area, load, view, onChange }: AreaViewsProps) {
  const [t, { metric }, period] = [useMessages(areaMessages), useColouring(), usePublishedPeriod(load)!];
  const choice = useTypeChoice(useMemo(() => [area], [area]));
  const { type } = choice;
  const movement = { area: useMemo(() => ofType(area, type), [area, type]), type, period };
  return (
    <Column gap={8}>
      <Segmented
        label={t.view}
        options={AREA_VIEWS}
        labelOf={(key) => t.views[key]}
        value={view}
        onChange={onChange}
      />
      {view === 'summary' ? <TypeBreakdown area={area} /> : <TypeSwitch choice={choice} />}
      <Card>
        {view === 'summary' && <AreaFigures area={area} />}
        {view === 'summary' && <RecentMedians {...movement} />}
        {view === 'trend' && <AreaTrend {...movement} />}
        {view === 'spread' && <HistogramChart set={movement.area} metric={metric} />}
      </Card>
    </Column>
  );
}
