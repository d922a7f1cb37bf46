import type { Account } from "@/core/auth/models/account.model";
import type { Collection, Entity } from "@/core/common/collection";
import type { CommandRequest, CommandResponse, Outcome } from "@/core/common/command";
import type { ProcedureRequest } from "@/core/common/procedure";
import type { Query } from "@/core/common/query";
import type { SenderSequence } from "@/core/common/sender";

export type Unsubscribe = () => void;

/** A document as the server stored it. */
export interface ConfirmedDocument {
  data: Entity;
  appliedSequences: SenderSequence[];
  updatedAt: number;
}

export interface QueryListener {
  /** Receives the whole result. An unchanged document keeps its object identity. */
  onSnapshot(documents: ConfirmedDocument[]): void;
  /** Firestore has lost its connection. The next snapshot means that it is back. */
  onDisconnect(): void;
  /** The listener has ended. */
  onError(error: Error): void;
}

/** Everything that the device asks of Firebase. */
export interface Backend {
  subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  getClaims(forceRefresh: boolean): Promise<Record<string, unknown>>;
  subscribeToAccount(userId: string, listener: (account: Account | null) => void): Unsubscribe;
  subscribeToQuery(restaurantId: string, query: Query, listener: QueryListener): Unsubscribe;
  /** Fires after all query listeners have received the snapshots of one consistent state. */
  subscribeToSnapshotsInSync(listener: () => void): Unsubscribe;
  restartListeners(): Promise<void>;
  /** Writes a document that the signed-in user owns. Security rules refuse any other. */
  writeOwnDocument<T extends Entity>(
    restaurantId: string,
    collection: Collection<T>,
    document: T,
  ): Promise<void>;
  sendCommands(request: CommandRequest): Promise<CommandResponse>;
  callProcedure(request: ProcedureRequest): Promise<Outcome>;
}
