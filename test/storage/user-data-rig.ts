import { onTestFinished, vi } from 'vitest';
import { openUserData } from '@/data/open-stores';
import type { DeviceStorage } from '@/data/storage/types';
import type { UserData } from '@/data/user-data-types';
import { encodeRows } from '@/domain/row-table';
import { Sales } from '@/domain/sales';
import { at, inventRows, NERIMA } from './invented-rows';

const sales = new Sales(NERIMA, encodeRows(inventRows(NERIMA, at('2025Q1'))));
export const [FLAT, OTHER_FLAT] = [sales.transactionAt(0), sales.transactionAt(1)];

export const notesIn = (userData: UserData) => userData.savedTransactions.get()?.map(({ note }) => note);

export const everythingIn = ({ close: _, ...stores }: UserData) =>
  Object.fromEntries(Object.entries(stores).map(([name, store]) => [name, store.get()]));

/** Starts the app, or starts it again, and waits until every list is read. */
export async function launch(storage: DeviceStorage): Promise<UserData> {
  const userData = await openUserData(storage);
  onTestFinished(() => userData.close());
  const isRead = () => !Object.values(everythingIn(userData)).includes(undefined);
  await vi.waitUntil(isRead, { interval: 2, timeout: 20_000 });
  return userData;
}
