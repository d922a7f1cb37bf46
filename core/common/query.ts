import type { Collection, Entity } from "./collection";

type Scalar = string | number | boolean | null;
type FieldName<T> = keyof T & string;

export type Filter<Field extends string = string> =
  | readonly [Field, "==" | "<" | "<=" | ">" | ">=" | "array-contains", Scalar]
  | readonly [Field, "in", readonly Scalar[]];

interface QueryOptions<Field extends string> {
  where?: readonly Filter<Field>[];
  orderBy?: readonly [Field, "asc" | "desc"];
  limit?: number;
  /** Persists the latest result on the device under this key, replacing the key's previous result. */
  storageKey?: string;
}

/** Plain data, shared by Firestore listeners, the optimistic view and the index test. */
export interface Query<T extends Entity = Entity> extends QueryOptions<string> {
  collection: Collection<T>;
  /** Selects one document instead of filtering the collection. */
  documentId?: string;
  /** Limits a Firestore read to documents written after this time. */
  updatedAfter?: number;
}

export function createQuery<T extends Entity>(
  collection: Collection<T>,
  options: QueryOptions<FieldName<T>> = {},
): Query<T> {
  return { collection, ...options };
}

export function createDocumentQuery<T extends Entity>(
  collection: Collection<T>,
  documentId: string,
  storageKey?: string,
): Query<T> {
  return { collection, documentId, storageKey };
}

const queryKeys = new WeakMap<Query, string>();

export function getQueryKey(query: Query): string {
  const { collection, documentId, where, orderBy, limit, updatedAfter } = query;
  const queryKey =
    queryKeys.get(query) ??
    JSON.stringify([collection.name, documentId, where, orderBy, limit, updatedAfter]);
  queryKeys.set(query, queryKey);
  return queryKey;
}

function getField(document: Entity, field: string): unknown {
  return Reflect.get(document, field);
}

/** Orders two values of one type, with `null` first, as Firestore does. */
function compareValues(left: unknown, right: unknown): number {
  if (left === right) return 0;
  if (left === null || left === undefined) return -1;
  if (right === null || right === undefined) return 1;
  return left < right ? -1 : 1;
}

function createPredicate([field, operator, operand]: Filter): (document: Entity) => boolean {
  return (document) => {
    const value = getField(document, field);
    if (operator === "==") return value === operand;
    if (operator === "in") return operand.includes(value as Scalar);
    if (operator === "array-contains") return Array.isArray(value) && value.includes(operand);
    if (typeof value !== typeof operand) return false;
    const order = compareValues(value, operand);
    return { "<": order < 0, "<=": order <= 0, ">": order > 0, ">=": order >= 0 }[operator];
  };
}

/** Applies the filters, order and limit of `query` to `documents` in memory. */
export function evaluateQuery<T extends Entity>(query: Query<T>, documents: Iterable<T>): T[] {
  const { documentId, where = [], orderBy } = query;
  let matches = [...documents];
  if (documentId !== undefined) matches = matches.filter(({ id }) => id === documentId);
  for (const filter of where) matches = matches.filter(createPredicate(filter));
  matches.sort((left, right) => (left.id < right.id ? -1 : 1));
  if (orderBy) {
    const [field, direction] = orderBy;
    matches.sort((left, right) => compareValues(getField(left, field), getField(right, field)));
    if (direction === "desc") matches.reverse();
  }
  return matches.slice(0, query.limit);
}
