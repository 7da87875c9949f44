import { useMemo } from 'react';
import { similarSales } from '@/domain/estimate/similar-sales';
import { FIRST_QUARTER } from '@/domain/mlit-row';
import { MAX_PERIOD_QUARTERS, periodEnding, quarterOf, type Period, type Quarter } from '@/domain/quarter';
import type { Rows } from '@/domain/sales';
import type { Transaction } from '@/domain/transaction';
import { useMeta } from '@/features/app-state/use-meta';
import { LoadNotice } from '@/features/sales/load-notice';
import type { MunicipalitySales } from '@/features/sales/municipality-sales';
import { useSales } from '@/features/sales/use-sales';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { detailMessages } from '@/i18n/messages/detail';
import { RowCard } from '@/ui/card';
import { Loading } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { publishedPeriodOf } from './published-period';
import { SaleRow } from './transaction-row';
import { rowOfId } from './use-transaction';

/** The latest five years, which a price check fetches too; for an older sale, the five around it. */
function periodAround(sold: Quarter, newest: Quarter): Period {
  const latest = periodEnding(Math.max(sold, newest), MAX_PERIOD_QUARTERS);
  if (sold >= latest.from) return latest;
  const from = Math.max(sold - MAX_PERIOD_QUARTERS / 2, FIRST_QUARTER['01']);
  return { from, to: from + MAX_PERIOD_QUARTERS - 1 };
}

export function SimilarSales({ transaction }: { transaction: Transaction }) {
  const t = useMessages(detailMessages);
  const { id, priceYen, category, municipalityCode, periodYear, periodQuarter } = transaction;
  const sold = quarterOf(periodYear, periodQuarter);
  const period = periodAround(sold, useMeta().meta?.newestQuarter ?? sold);
  const load = useSales([municipalityCode], { category, period });
  const [history] = load.loaded;
  const rows = useMemo(() => {
    const row = history && rowOfId(history.sales, id, priceYen);
    return history && row !== undefined ? similarSales(history.sales, history.districtsByName, row) : null;
  }, [history, id, priceYen]);

  return (
    <Column gap={8}>
      <LoadNotice load={load} />
      {!history && load.pendingCount > 0 && <Loading />}
      {history && rows?.length ? (
        <SimilarRows history={history} rows={rows} />
      ) : (
        load.isComplete && <Notice title={rows ? t.noneSimilar : t.notInRecords} />
      )}
    </Column>
  );
}

export function SimilarRows({ history, rows }: { history: MunicipalitySales; rows: Rows }) {
  const [t, format] = [useMessages(detailMessages), useFormat()];
  return (
    <Column gap={6} testID="similar-sales">
      <Text variant="caption" tone="secondary">
        {t.similarHelp(format.period(publishedPeriodOf(history)))}
      </Text>
      <RowCard>
        {rows.map((row) => (
          <SaleRow key={row} {...history} row={row} />
        ))}
      </RowCard>
    </Column>
  );
}
