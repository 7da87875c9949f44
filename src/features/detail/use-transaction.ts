import { router, type Href } from 'expo-router';
import { useMemo, useState } from 'react';
import { applyFilter } from '@/domain/apply-filter';
import { NO_FILTER } from '@/domain/filter';
import type { Sales } from '@/domain/sales';
import { columnOf } from '@/domain/sales-columns';
import type { Transaction } from '@/domain/transaction';
import { addressOfId } from '@/domain/transaction-id';
import { defineStore } from '@/features/app-state/define-store';
import { useServices } from '@/features/app-state/services';
import { useLive } from '@/features/app-state/use-user-data';
import { useMunicipalities } from '@/features/sales/use-municipalities';
import { useSales } from '@/features/sales/use-sales';

export const transactionHref = (id: string): Href => ({ pathname: '/transaction/[id]', params: { id } });

interface HandOver {
  /** The transaction last tapped, so that its detail need not look for it. */
  tapped: Transaction | null;
  open: (transaction: Transaction) => void;
}

const useHandOver = defineStore<HandOver>(() => (set) => ({
  tapped: null,
  open(tapped) {
    set({ tapped });
    router.push(transactionHref(tapped.id));
  },
}));

export const useOpenTransaction = () => useHandOver((state) => state.open);

/** Ids are slow to make, so it tries only the rows of the id's quarter, and of the price where that is known. */
export function rowOfId(sales: Sales, id: string, priceYen: number | null = null): number | undefined {
  const [quarters, quarter] = [columnOf(sales, 'quarter'), addressOfId(id)?.quarter];
  return applyFilter(sales, { ...NO_FILTER, priceMin: priceYen, priceMax: priceYen }).rows.find(
    (row) => quarters[row] === quarter && sales.transactionAt(row).id === id,
  );
}

function findIn(sales: Sales, id: string): Transaction | undefined {
  const row = rowOfId(sales, id);
  return row === undefined ? undefined : sales.transactionAt(row);
}

/** The one just tapped, else a saved snapshot, else (for a link) the one in its quarter's rows. */
export function useTransaction(id: string) {
  const tapped = useHandOver((state) => state.tapped);
  const saved = useLive(useServices().userData.savedTransactions);
  // Kept once found, so that unsaving it, or opening another on top, does not blank the screen.
  const [kept, keep] = useState<Transaction>();
  const atHand = [kept, tapped, saved?.find((entry) => entry.id === id)?.snapshot].find(
    (known) => known?.id === id,
  );

  const linked = !atHand && saved ? addressOfId(id) : null;
  const address = useMunicipalities(linked ? [linked.municipalityCode] : [])?.[0] === null ? null : linked;
  const load = useSales(
    address ? [address.municipalityCode] : [],
    address
      ? { category: address.category, period: { from: address.quarter, to: address.quarter } }
      : NO_FILTER,
  );
  const sales = load.loaded[0]?.sales;
  const fetched = useMemo(() => sales && findIn(sales, id), [sales, id]);

  const transaction = atHand ?? fetched;
  if (transaction && transaction !== kept) keep(transaction);
  return { transaction, load, isPending: !saved || load.pendingCount > 0 };
}
