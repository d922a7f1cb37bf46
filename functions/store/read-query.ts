import type { Entity } from "@/core/common/collection";
import type { Query } from "@/core/common/query";
import { Transaction } from "@/core/common/transaction";
import type { FunctionServices } from "../services";
import { FirestoreSource } from "./firestore-source";

export function readQuery<T extends Entity>(
  { firestore }: Pick<FunctionServices, "firestore">,
  restaurantId: string,
  query: Query<T>,
): Promise<T[]> {
  const source = new FirestoreSource(firestore, restaurantId);
  return source.evaluateWithReads(() => new Transaction(source).query(query));
}
