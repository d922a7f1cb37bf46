import { getDocumentKey, type Collection, type Entity } from "./collection";
import { createDocumentQuery, evaluateQuery, type Query } from "./query";
import { RejectionError } from "./rejection";

/** Synchronous reads: Firestore results on the server, cached documents on the device. */
export interface DocumentSource {
  /** Returns one result per query, in the order of `queries`. */
  readQueries(queries: readonly Query[]): Entity[][];
}

/** `before` is `null` for a created document and `after` is `null` for a deleted one. */
export interface DocumentChange<T extends Entity = Entity> {
  collection: Collection<T>;
  id: string;
  before: T | null;
  after: T | null;
}

export function filterChanges<T extends Entity>(
  changes: DocumentChange[],
  collection: Collection<T>,
): DocumentChange<T>[] {
  return changes.filter((change): change is DocumentChange<T> => change.collection === collection);
}

/** Buffers the writes of one command. Reads see the earlier writes of the same transaction. */
export class Transaction {
  private readonly changes = new Map<string, DocumentChange>();

  constructor(private readonly source: DocumentSource) {}

  /** Loads `queries` together, so that later reads of them cost the server no further round trip. */
  prefetch(queries: readonly Query[]): void {
    this.source.readQueries(queries);
  }

  get<T extends Entity>(collection: Collection<T>, id: string): T | null {
    const change = this.changes.get(getDocumentKey(collection.name, id));
    if (change) return change.after as T | null;
    return this.readSource(createDocumentQuery(collection, id))[0] ?? null;
  }

  getOrReject<T extends Entity>(collection: Collection<T>, id: string): T {
    const document = this.get(collection, id);
    if (!document) throw new RejectionError("common.notFound", { collection: collection.name, id });
    return document;
  }

  getAllOrReject<T extends Entity>(collection: Collection<T>, ids: readonly string[]): T[] {
    this.prefetch(ids.map((id) => createDocumentQuery(collection, id)));
    return ids.map((id) => this.getOrReject(collection, id));
  }

  /** No precondition guards a query. To protect an invariant, also rewrite the document that owns it. */
  query<T extends Entity>(query: Query<T>): T[] {
    const documents = new Map(this.readSource(query).map((document) => [document.id, document]));
    for (const { id, after } of this.getChangesIn(query.collection)) {
      if (after) documents.set(id, after);
      else documents.delete(id);
    }
    return evaluateQuery(query, documents.values());
  }

  /** Writes a new document without reading it first. The server rejects an id that exists. */
  create<T extends Entity>(collection: Collection<T>, document: NoInfer<T>): T {
    const key = getDocumentKey(collection.name, document.id);
    if (this.changes.has(key)) throw new RejectionError("common.alreadyExists", { key });
    this.changes.set(key, { collection, id: document.id, before: null, after: document });
    return document;
  }

  /** Creates or replaces a document. */
  set<T extends Entity>(collection: Collection<T>, document: NoInfer<T>): T {
    this.recordChange(collection, document.id, document);
    return document;
  }

  /** With empty `fields`, it rewrites the document unchanged, which serializes concurrent commands on it. */
  update<T extends Entity>(collection: Collection<T>, id: string, fields: Partial<NoInfer<T>>): T {
    return this.set(collection, { ...this.getOrReject(collection, id), ...fields });
  }

  delete(collection: Collection, id: string): void {
    this.recordChange(collection, id, null);
  }

  getChanges(): DocumentChange[] {
    return [...this.changes.values()].filter(({ before, after }) => before !== null || after !== null);
  }

  getChangesIn<T extends Entity>(collection: Collection<T>): DocumentChange<T>[] {
    return filterChanges(this.getChanges(), collection);
  }

  private readSource<T extends Entity>(query: Query<T>): T[] {
    return this.source.readQueries([query])[0] as T[];
  }

  private recordChange(collection: Collection, id: string, after: Entity | null): void {
    const key = getDocumentKey(collection.name, id);
    const earlierChange = this.changes.get(key);
    const before = earlierChange ? earlierChange.before : this.get(collection, id);
    this.changes.set(key, { collection, id, before, after });
  }
}
