import { partition, uniqBy } from "es-toolkit";
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query as FirestoreQuery,
  Timestamp,
} from "firebase-admin/firestore";
import { getCollectionPath, getDocumentKey, type Collection, type Entity } from "@/core/common/collection";
import { getQueryKey, type Query } from "@/core/common/query";
import type { DocumentSource } from "@/core/common/transaction";

/** Interrupts a synchronous computation that needs `queries`. The source loads them and runs it again. */
export class QueriesNotLoadedError extends Error {
  constructor(readonly queries: Query[]) {
    super(`${queries.length} queries are not loaded`);
  }
}

interface LoadedDocument {
  snapshot: DocumentSnapshot;
  entity: Entity | null;
}

interface LoadedQuery {
  ids: string[];
  readTime: Timestamp;
}

/** Serves the synchronous reads of a command. It keeps the first version that it read of each document. */
export class FirestoreSource implements DocumentSource {
  private readonly documents = new Map<string, LoadedDocument>();
  private readonly collectionQueries = new Map<string, LoadedQuery>();

  constructor(
    private readonly firestore: Firestore,
    private readonly restaurantId: string,
  ) {}

  /** Runs the pure function `compute` until everything that it reads has been loaded. */
  async evaluateWithReads<Result>(compute: () => Result): Promise<Result> {
    for (;;) {
      try {
        return compute();
      } catch (error) {
        if (!(error instanceof QueriesNotLoadedError)) throw error;
        await this.loadQueries(error.queries);
      }
    }
  }

  readQueries(queries: readonly Query[]): Entity[][] {
    const missingQueries = queries.filter((query) => !this.getLoadedIds(query));
    if (missingQueries.length > 0) throw new QueriesNotLoadedError(missingQueries);
    return queries.map((query) =>
      (this.getLoadedIds(query) ?? []).flatMap(
        (id) => this.getLoadedDocument(query.collection, id)?.entity ?? [],
      ),
    );
  }

  getLoadedDocument(collection: Collection, id: string): LoadedDocument | undefined {
    return this.documents.get(getDocumentKey(collection.name, id));
  }

  getReference(collection: Collection, id: string): DocumentReference {
    return this.firestore.collection(getCollectionPath(this.restaurantId, collection.name)).doc(id);
  }

  private getLoadedIds(query: Query): string[] | undefined {
    if (query.documentId === undefined) return this.collectionQueries.get(getQueryKey(query))?.ids;
    return this.getLoadedDocument(query.collection, query.documentId) && [query.documentId];
  }

  private async loadQueries(queries: Query[]): Promise<void> {
    const [documentQueries, collectionQueries] = partition(
      uniqBy(queries, getQueryKey),
      (query): query is Query & { documentId: string } => query.documentId !== undefined,
    );
    await Promise.all([
      this.loadDocuments(documentQueries),
      ...collectionQueries.map((query) => this.loadCollectionQuery(query)),
    ]);
    this.discardOutdatedQueries();
  }

  /** A document's precondition guards a query only if the query was read after that document's last write. */
  private discardOutdatedQueries(): void {
    const updateTimes = [...this.documents.values()].flatMap(({ snapshot }) => snapshot.updateTime ?? []);
    for (const [queryKey, { readTime }] of this.collectionQueries) {
      if (updateTimes.some((updateTime) => updateTime > readTime)) this.collectionQueries.delete(queryKey);
    }
  }

  private async loadDocuments(queries: (Query & { documentId: string })[]): Promise<void> {
    if (queries.length === 0) return;
    const references = queries.map(({ collection, documentId }) => this.getReference(collection, documentId));
    const snapshots = await this.firestore.getAll(...references);
    queries.forEach(({ collection }, index) => {
      const snapshot = snapshots[index];
      if (snapshot) this.storeSnapshot(collection, snapshot);
    });
  }

  private async loadCollectionQuery(query: Query): Promise<void> {
    let request: FirestoreQuery = this.firestore.collection(
      getCollectionPath(this.restaurantId, query.collection.name),
    );
    for (const [field, operator, value] of query.where ?? []) request = request.where(field, operator, value);
    if (query.updatedAfter !== undefined)
      request = request.where("updatedAt", ">", new Date(query.updatedAfter));
    if (query.orderBy) request = request.orderBy(...query.orderBy);
    if (query.limit) request = request.limit(query.limit);
    const { docs, readTime } = await request.get();
    for (const snapshot of docs) this.storeSnapshot(query.collection, snapshot);
    this.collectionQueries.set(getQueryKey(query), { ids: docs.map(({ id }) => id), readTime });
  }

  private storeSnapshot(collection: Collection, snapshot: DocumentSnapshot): void {
    if (this.getLoadedDocument(collection, snapshot.id)) return;
    const entity = snapshot.exists ? collection.schema.parse(snapshot.data()) : null;
    this.documents.set(getDocumentKey(collection.name, snapshot.id), { snapshot, entity });
  }
}
