import type { Collection } from "./collection";
import type { Command } from "./command";
import type { Query } from "./query";

/** What one domain contributes to `core/registry`. */
export interface Domain {
  collections: Collection[];
  commands: Command[];
  /** Queries that a device keeps open and saved for the whole session, if its role may read them. */
  sessionQueries: Query[];
}
