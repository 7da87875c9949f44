import type { Colouring } from '@/domain/colouring';
import type { Filter } from '@/domain/filter';
import type { Origin } from '@/domain/mlit-row';
import type { PriceQuestion } from '@/domain/price-question';
import type { Quarter } from '@/domain/quarter';
import type { Transaction } from '@/domain/transaction';
import type { AreaUnit } from '@/domain/unit-price';
import type { Camera } from '@/geography/types';

export const MAX_PRESETS = 50;
export const MAX_SCHEMES = 20;

/** Thrown by `add` when the list is full. */
export class LimitError extends Error {}

/** A stored value that follows every change, those of other browser tabs too. Fits `useSyncExternalStore`. */
export interface Live<T> {
  get: () => T;
  subscribe: (onChange: () => void) => () => void;
}

/** A filter preset or a colour scheme. Times are epoch milliseconds. */
export interface Named<T> {
  id: string;
  name: string;
  value: T;
  createdAt: number;
}

/** A saved transaction or price check, whole, so that it opens with nothing fetched. */
export interface Noted<T> {
  id: string;
  snapshot: T;
  note: string;
  savedAt: number;
}

/** Lists are newest first, and `undefined` until read. A write that fails rejects. */
interface StoredList<Entry> extends Live<Entry[] | undefined> {
  /** Whether it looks empty only because the storage failed. */
  isUnreadable: () => boolean;
}

export interface NamedList<T> extends StoredList<Named<T>> {
  add(name: string, value: T): Promise<Named<T>>;
  remove(id: string): Promise<void>;
}

export interface NotedList<T> extends StoredList<Noted<T>> {
  /** Adds the entry if it is missing, and sets its note if one is given. Cheap enough for every keystroke. */
  save(id: string, snapshot: T, note?: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface ProxyMeta {
  origin: Origin;
  newestQuarter: Quarter;
}

export interface PriceCheck {
  origin: Origin;
  question: PriceQuestion;
  municipality: string;
  /** In yen, as it stood when saved. */
  estimate: { price: number; low: number; high: number; asOf: Quarter } | null;
}

export interface Settings {
  language: 'device' | 'ja' | 'en';
  areaUnit: AreaUnit;
  defaultSchemeId: string | null;
  analyticsConsent: boolean;
  lastCamera: Camera | null;
  lastMeta: ProxyMeta | null;
}

export interface UserData {
  settings: Live<Settings> & { update(change: Partial<Settings>): Promise<void> };
  presets: NamedList<Filter>;
  schemes: NamedList<Colouring>;
  savedTransactions: NotedList<Transaction>;
  priceChecks: NotedList<PriceCheck>;
  /** Finishes pending writes and lets go of the storage. */
  close(): Promise<void>;
}
