import {
  createRevision,
  normalizeMangoQuery,
  now,
  prepareQuery,
  randomToken,
  type BulkWriteRow,
  type MangoQuery,
  type RxDocumentData,
  type RxStorageInstance,
} from 'rxdb/plugins/core';

export interface Identified {
  id: string;
}

/** A document's next state from its stored one, where `undefined` is "absent". It may be called again. */
export type Edit<T> = (stored: T | undefined) => T | undefined;

function contentOf<T>(document: RxDocumentData<T> | undefined): T | undefined {
  if (!document) return undefined;
  const { _attachments, _deleted, _meta, _rev, ...content } = document;
  return _deleted ? undefined : (content as T);
}

/**
 * One collection as plain objects, straight from RxDB's storage layer. An `RxCollection` would
 * deep-clone each write, and keep its last hundred on the heap.
 */
export class Documents<T extends Identified> {
  private readonly token = randomToken();

  constructor(readonly instance: RxStorageInstance<T, unknown, unknown>) {}

  async get(id: string): Promise<T | undefined> {
    const [found] = await this.instance.findDocumentsById([id], false);
    return contentOf(found);
  }

  async all(): Promise<T[]> {
    const { schema } = this.instance;
    const query = normalizeMangoQuery(schema, { selector: { _deleted: false } } as MangoQuery<T>);
    const { documents } = await this.instance.query(prepareQuery(schema, query));
    return documents.map((document) => contentOf(document)!);
  }

  /**
   * Makes the edits, given by id, in one transaction and returns their results. Where another tab
   * wrote first, the edit is made again on top of that.
   */
  async edit(edits: ReadonlyMap<string, Edit<T>>): Promise<Map<string, T | undefined>> {
    const results = new Map<string, T | undefined>();
    let ids = Array.from(edits.keys());
    while (ids.length > 0) {
      const found = await this.instance.findDocumentsById(ids, true);
      const stored = new Map(found.map((document) => [document.id, document]));
      const writes = ids.flatMap((id) => {
        const before = contentOf(stored.get(id));
        const after = edits.get(id)!(before);
        results.set(id, after);
        return after === before ? [] : [this.writeOf(id, after, stored.get(id))];
      });
      if (writes.length === 0) break;

      const { error: refusals } = await this.instance.bulkWrite(writes, this.token);
      ids = refusals.map(({ status, documentId }) => {
        if (status !== 409) throw new Error(`The storage refused ${documentId} with status ${status}.`);
        return documentId;
      });
    }
    return results;
  }

  /** Reports the ids that others write, until the collection is closed. */
  watch(onChange: (ids: string[]) => void): void {
    this.instance.changeStream().subscribe(({ context, events }) => {
      if (context !== this.token) onChange(events.map((event) => event.documentId));
    });
  }

  private writeOf(id: string, content: T | undefined, previous?: RxDocumentData<T>): BulkWriteRow<T> {
    const document = {
      // RxDB keeps a deleted document, so only its id is left in it.
      ...(content ?? ({ id } as T)),
      _deleted: !content,
      _attachments: {},
      _meta: { lwt: now() },
      _rev: createRevision(this.token, previous),
    };
    return { previous, document };
  }
}
