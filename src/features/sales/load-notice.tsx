import { min } from 'd3-array';
import { formats } from '@/i18n/format';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { resultMessages } from '@/i18n/messages/results';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useMissingText } from './use-missing-text';
import { useRefreshSales, type SalesLoad } from './use-sales';

/** More would cover the map. The Ranking names them all. */
const NAMES_OVER_THE_MAP = 3;

/** Says what a load lacks and why, with Retry. Shows nothing when all is well. */
export function LoadNotice({ load, floating }: { load: SalesLoad; floating?: boolean }) {
  const [t, common, language] = [useMessages(resultMessages), useMessages(commonMessages), useLanguage()];
  const refresh = useRefreshSales();
  const missing = useMissingText(load, floating ? NAMES_OVER_THE_MAP : undefined);

  const problems = load.loaded.flatMap(({ quarters }) => quarters.filter((quarter) => 'reason' in quarter));
  const reasons = [load.proxyFailure, ...problems.map(({ reason }) => reason)];
  const isOffline = reasons.includes('offline');
  const isRefused = reasons.includes('unauthorised');
  if (problems.length === 0 && load.failedCodes.length === 0 && !isOffline && !isRefused) return null;

  const oldest = min(problems, (problem) => (problem.state === 'expired' ? problem.fetchedAt : null));
  const detail = [
    missing && (isOffline ? t.notCached : t.missing)(missing),
    oldest !== undefined && t.fetchedOn(formats[language].date(oldest)),
  ];

  const failedTitle = missing ? t.failed : t.notRefreshed;
  return (
    <Notice
      testID="load-notice"
      floating={floating}
      tone={isOffline ? 'caution' : 'danger'}
      title={isRefused ? t.serviceUnavailable : isOffline ? t.offline : failedTitle}
      detail={detail.filter(Boolean).join(' ')}
    >
      <Button kind="plain" label={common.retry} disabled={load.pendingCount > 0} onPress={refresh} />
    </Notice>
  );
}
