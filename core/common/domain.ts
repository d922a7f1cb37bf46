import type { Collection } from "./collection";
import type { Command } from "./command";

/** What one domain contributes to `core/registry`. */
export interface Domain {
  collections: Collection[];
  commands: Command[];
}
