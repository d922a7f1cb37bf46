import type { z } from "zod";
import { hasPermission, type Permission, type Role } from "./permissions";

/** The version of every stored format, in Firestore and on the device. */
export const FORMAT_VERSION = 1;

/** The id of the only document in a collection that holds one. */
export const SINGLETON_ID = "main";

export interface Entity {
  id: string;
}

export interface Collection<T extends Entity = Entity> {
  name: string;
  /** Parses stored data. A field added after release needs a `.default()`. */
  schema: z.ZodType<T>;
  /** `null` means that no client may read the collection. */
  readPermission: Permission | null;
  /** A device that has saved the whole collection reads only later changes. Deletions leave tombstones. */
  syncsIncrementally?: boolean;
}

export function canReadCollection(role: Role, { readPermission }: Collection): boolean {
  return readPermission !== null && hasPermission(role, readPermission);
}

export const RESTAURANTS_COLLECTION_NAME = "restaurants";

/** Collections that span restaurants. Every other one is a subcollection of `restaurants/{restaurantId}`. */
const TOP_LEVEL_COLLECTION_NAMES = [RESTAURANTS_COLLECTION_NAME, "entitlements", "restaurantDeletions"];

export function getCollectionPath(restaurantId: string, collectionName: string): string {
  return TOP_LEVEL_COLLECTION_NAMES.includes(collectionName)
    ? collectionName
    : `${RESTAURANTS_COLLECTION_NAME}/${restaurantId}/${collectionName}`;
}

export function getDocumentKey(collectionName: string, id: string): string {
  return `${collectionName}/${id}`;
}
