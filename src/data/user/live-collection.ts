import PQueue from 'p-queue';
import type { Documents, Edit, Identified } from '../storage/documents';
import type { Live } from '../user-data-types';
import { applyChange, type Change, type Stamped } from './change';
import type { Journal } from './journal';

/** Runs a write, and may run it again. */
export type Attempt = <T>(write: () => Promise<T>) => Promise<T>;

function setOrDelete<T>(documents: Map<string, T>, id: string, document: T | undefined) {
  if (document) documents.set(id, document);
  else documents.delete(id);
}

/** A whole collection in memory. A change shows at once, and is taken back if it cannot be stored. */
export class LiveCollection<T extends Identified> {
  /** Resolves once the collection is read, or has proved unreadable. */
  readonly ready: Promise<void>;
  /** It then looks empty, and refuses writes, which could replace what it could not show. */
  isUnreadable = false;
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly listeners = new Set<() => void>();
  private stored?: Map<string, Stamped<T>>;
  /** Oldest first. */
  private readonly pending: Change<T>[] = [];
  private nextCommit?: Promise<void>;
  private current?: T[];

  constructor(
    private readonly opened: Promise<Documents<T>>,
    private readonly journal: Journal<T>,
    private readonly attempt: Attempt = (write) => write(),
  ) {
    this.ready = this.queue.add(async () => {
      await this.read().catch(() => {
        this.isUnreadable = true;
        this.stored = new Map();
      });
      this.publish();
    });
  }

  /** The documents through `present`, which runs only when they have changed. */
  view<V>(present: (documents: T[]) => V): Live<V | undefined> {
    let shown: { documents?: T[]; value?: V } = {};
    return {
      get: () => {
        const documents = this.current;
        if (documents && documents !== shown.documents) shown = { documents, value: present(documents) };
        return shown.value;
      },
      subscribe: (onChange) => {
        this.listeners.add(onChange);
        return () => void this.listeners.delete(onChange);
      },
    };
  }

  write(...changes: Omit<Change<T>, 'changedAt'>[]): Promise<void> {
    return this.enqueue(changes.map((change) => ({ ...change, changedAt: Date.now() })));
  }

  async settled(): Promise<void> {
    await this.ready;
    await this.nextCommit?.catch(() => {});
    await this.queue.onIdle();
  }

  private async read() {
    const documents = await this.opened;
    documents.watch((ids) => void this.queue.add(() => this.reread(documents, ids)).catch(() => {}));
    this.stored = new Map((await documents.all()).map((document) => [document.id, document]));
    this.replayJournal(this.stored);
  }

  /** Finishes what a closed tab left, unless the document has been changed since. */
  private replayJournal(stored: Map<string, Stamped<T>>) {
    const isLatest = ({ id, changedAt }: Change<T>) =>
      changedAt >= (stored.get(id)?.changedAt ?? 0) && !this.pending.some((change) => change.id === id);
    const left = this.journal.read().filter(isLatest);
    const replayed = left.map((change) => ({ ...change, isReplayed: true }));
    // Nobody is there to be told of a failure, so they go back to wait for the next start.
    if (left.length > 0) this.enqueue(replayed).catch(() => this.record(left, left));
  }

  /** Another tab's news can be older than our own last write, so the storage has the last word. */
  private async reread(documents: Documents<T>, ids: string[]) {
    for (const id of ids) setOrDelete(this.stored!, id, await documents.get(id));
    this.publish();
  }

  /** Changes made during one commit share the next, so fast typing builds no backlog. */
  private enqueue(changes: Change<T>[]) {
    this.pending.push(...changes);
    this.record(changes, this.pending);
    const committed = (this.nextCommit ??= this.ready.then(() => this.queue.add(() => this.commit())));
    this.publish();
    return committed;
  }

  private async commit() {
    this.nextCommit = undefined;
    const changes = this.pending.slice();
    const edits = new Map<string, Edit<T>>();
    for (const { id } of changes) {
      edits.set(id, (stored) => changes.filter((change) => change.id === id).reduce(applyChange, stored));
    }
    // What was typed stays in the journal if it cannot be stored now, and is stored at the next start.
    let refused = changes.filter(({ patch }) => patch);
    try {
      const documents = await this.opened;
      if (this.isUnreadable) throw new Error('The collection could not be read.');
      const results = await this.attempt(() => documents.edit(edits));
      results.forEach((document, id) => setOrDelete(this.stored!, id, document));
      refused = [];
    } finally {
      this.pending.splice(0, changes.length);
      this.record(changes, [...refused, ...this.pending]);
      this.publish();
    }
  }

  /** Brings the journal up to date for the documents that `touched` names. */
  private record(touched: Change<T>[], unstored: Change<T>[]) {
    for (const id of new Set(touched.map((change) => change.id))) {
      const changes = unstored.filter((change) => change.id === id);
      this.journal.set(id, changes);
    }
  }

  private publish() {
    if (!this.stored) return;
    const shown = new Map(this.stored);
    for (const change of this.pending)
      setOrDelete(shown, change.id, applyChange(shown.get(change.id), change));
    this.current = Array.from(shown.values());
    this.listeners.forEach((onChange) => onChange());
  }
}
