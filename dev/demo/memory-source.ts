import type { Collection, Entity } from "@/core/common/collection";
import { evaluateQuery, type Query } from "@/core/common/query";
import { Transaction, type DocumentChange, type DocumentSource } from "@/core/common/transaction";

/** One restaurant's documents in memory, over which the server's planning code can run. */
export class MemorySource implements DocumentSource {
  private readonly collections = new Map<string, Map<string, Entity>>();

  readQueries(queries: readonly Query[]): Entity[][] {
    return queries.map((query) => {
      const documents = this.getDocumentMap(query.collection);
      if (query.documentId === undefined) return evaluateQuery(query, documents.values());
      return [documents.get(query.documentId)].filter((document) => document !== undefined);
    });
  }

  listDocuments<T extends Entity>(collection: Collection<T>): T[] {
    return [...this.getDocumentMap(collection).values()] as T[];
  }

  getDocument<T extends Entity>(collection: Collection<T>, id: string): T {
    return new Transaction(this).getOrReject(collection, id);
  }

  /** Arranges state directly, bypassing commands and the ledger. */
  writeDocuments(body: (transaction: Transaction) => unknown): void {
    const transaction = new Transaction(this);
    body(transaction);
    this.applyChanges(transaction.getChanges());
  }

  applyChanges(changes: DocumentChange[]): void {
    for (const { collection, id, after } of changes) {
      if (after) this.getDocumentMap(collection).set(id, collection.schema.parse(after));
      else this.getDocumentMap(collection).delete(id);
    }
  }

  private getDocumentMap({ name }: Collection): Map<string, Entity> {
    const documents = this.collections.get(name) ?? new Map<string, Entity>();
    this.collections.set(name, documents);
    return documents;
  }
}
