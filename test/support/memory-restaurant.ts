import type { Collection, Entity } from "@/core/common/collection";
import { unwrapOutcome, type Command, type Outcome } from "@/core/common/command";
import type { Role } from "@/core/common/permissions";
import { evaluateQuery, type Query } from "@/core/common/query";
import { Transaction, type DocumentChange, type DocumentSource } from "@/core/common/transaction";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import { createRestaurantWithStaff } from "@/dev/demo/seed-restaurant";
import { createDeviceCommandPlanner } from "@/functions/commands/plan-device-command";
import { addSampleData, createTestId } from "./sample-data";

const USER_IDS = {
  owner: "owner",
  manager: "manager",
  captain: "captain",
  waiter: "waiter",
  kitchen: "kitchen",
};

/** Runs the server's command pipeline over in-memory documents. Each user's id is the name of their role. */
export class MemoryRestaurant implements DocumentSource {
  readonly id = "restaurant";
  /** Friday 8 January 2027, 13:00 in Mumbai. */
  now = Date.parse("2027-01-08T13:00:00+05:30");
  private readonly collections = new Map<string, Map<string, Entity>>();
  private sequence = 0;

  constructor(fields: Partial<Restaurant> = {}) {
    this.writeDocuments((transaction) => {
      createRestaurantWithStaff(transaction, { ...fields, id: this.id }, USER_IDS);
      addSampleData(transaction);
    });
  }

  readQueries(queries: readonly Query[]) {
    return queries.map((query) => {
      const documents = this.getDocumentMap(query.collection);
      if (query.documentId === undefined) return evaluateQuery(query, documents.values());
      return [documents.get(query.documentId)].filter((document) => document !== undefined);
    });
  }

  listDocuments<T extends Entity>(collection: Collection<T>) {
    return [...this.getDocumentMap(collection).values()] as T[];
  }

  getDocument<T extends Entity>(collection: Collection<T>, id: string) {
    return new Transaction(this).getOrReject(collection, id);
  }

  /** Arranges state directly, bypassing commands and the ledger. */
  writeDocuments(body: (transaction: Transaction) => unknown) {
    const transaction = new Transaction(this);
    body(transaction);
    this.applyChanges(transaction.getChanges());
  }

  /** Returns the outcome, whether applied or rejected. */
  tryCommand<Payload, Result, Input>(
    userId: Role | (string & {}),
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
    issuedAt = this.now,
  ) {
    this.sequence += 1;
    const envelope = {
      id: createTestId(),
      restaurantId: this.id,
      deviceId: "device",
      sequence: this.sequence,
      type: command.type,
      payload,
      issuedAt,
    };
    const { result, changes } = createDeviceCommandPlanner(userId, envelope, this.now)(this, true);
    this.applyChanges(changes);
    return result as Outcome<Result>;
  }

  /** Returns the result, or throws the `RejectionError`, whose message contains the rejection code. */
  runCommand<Payload, Result, Input>(
    userId: Role | (string & {}),
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
    issuedAt = this.now,
  ) {
    return unwrapOutcome(this.tryCommand(userId, command, payload, issuedAt));
  }

  applyChanges(changes: DocumentChange[]) {
    for (const { collection, id, after } of changes) {
      if (after) this.getDocumentMap(collection).set(id, collection.schema.parse(after));
      else this.getDocumentMap(collection).delete(id);
    }
  }

  private getDocumentMap({ name }: Collection) {
    const documents = this.collections.get(name) ?? new Map<string, Entity>();
    this.collections.set(name, documents);
    return documents;
  }
}
