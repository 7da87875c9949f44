import { sum } from 'd3-array';
import { useEffect, useMemo, useState } from 'react';
import { runInSlices } from '@/domain/estimate/steps';
import type { Period } from '@/domain/quarter';
import type { DistrictResult } from '@/features/sales/results';
import { districtChange, knownChange } from './change';

/** About 30 ms of work on Hermes. */
const MAX_ROWS_AT_ONCE = 10_000;

function* workOutChanges(districts: DistrictResult[], period: Period) {
  for (const result of districts) yield void districtChange(result, period);
}

/**
 * The districts whose change over `period` can be had without a wait. The others are worked out between
 * frames, and then join them. With no period, no change is wanted, so that is all of them.
 */
export function useChangesKnown(districts: DistrictResult[], period: Period | null): DistrictResult[] {
  const meanwhile = useMemo(() => {
    const isKnown = (result: DistrictResult) => !period || !!knownChange(result, period);
    const rowsToGo = sum(districts, (result) => (isKnown(result) ? 0 : result.rows.length));
    return rowsToGo > MAX_ROWS_AT_ONCE ? districts.filter(isKnown) : null;
  }, [districts, period]);

  const [outlived, setOutlived] = useState<DistrictResult[]>();
  useEffect(() => {
    if (!meanwhile || !period) return;
    const work = new AbortController();
    const finish = () => work.signal.aborted || setOutlived(meanwhile);
    // A fault then comes up again while rendering, where it is shown.
    runInSlices(workOutChanges(districts, period), work.signal).then(finish, finish);
    return () => work.abort();
  }, [meanwhile, districts, period]);

  return meanwhile && meanwhile !== outlived ? meanwhile : districts;
}
