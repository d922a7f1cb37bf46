import type { Account } from "@/core/auth/models/account.model";
import { getDocumentKey } from "@/core/common/collection";
import type { CommandEnvelope, CommandRequest } from "@/core/common/command";
import type { Query } from "@/core/common/query";
import { addAppliedSequence, type SenderSequence } from "@/core/common/sender";
import { staffCollection } from "@/core/staff/models/staff.model";
import type { Backend, QueryListener } from "@/core/sync/backend";
import { createDeviceCommandPlanner, getSender } from "@/functions/commands/plan-device-command";
import type { MemoryRestaurant } from "./memory-restaurant";

/** A `Backend` over a `MemoryRestaurant`, which lets a test control the order of replies and snapshots. */
export class MemoryBackend implements Backend {
  isReachable = true;
  dropsReplies = false;
  withholdsSnapshots = false;
  readonly subscribedQueries: Query[] = [];
  private readonly snapshotEmitters = new Set<() => void>();
  private readonly inSyncListeners = new Set<() => void>();
  private readonly userListeners = new Set<(userId: string | null) => void>();
  private readonly appliedSequences = new Map<string, SenderSequence[]>();

  constructor(
    private readonly restaurant: MemoryRestaurant,
    private userId: string | null,
  ) {}

  emitSnapshots(emitters: Iterable<() => void> = this.snapshotEmitters) {
    if (!this.isReachable || this.withholdsSnapshots) return;
    for (const emit of [...emitters, ...this.inSyncListeners]) emit();
  }

  subscribeToUserId(listener: (userId: string | null) => void) {
    this.userListeners.add(listener);
    listener(this.userId);
    return () => this.userListeners.delete(listener);
  }

  /** The token is the user id. */
  async signIn(customToken: string | null) {
    this.userId = customToken;
    for (const listener of this.userListeners) listener(customToken);
  }

  signOut() {
    return this.signIn(null);
  }

  async getClaims() {
    return {};
  }

  subscribeToAccount(userId: string, listener: (account: Account) => void) {
    return this.addSnapshotEmitter(() => {
      const { restaurantId, name, role, active } = this.restaurant.getDocument(staffCollection, userId);
      listener({
        email: `${userId}@example.com`,
        currentRestaurantId: active ? restaurantId : null,
        memberships: active ? [{ restaurantId, restaurantName: "Restaurant", staffName: name, role }] : [],
        hasInactiveMembership: !active,
      } as Account);
    });
  }

  subscribeToQuery(_restaurantId: string, query: Query, listener: QueryListener) {
    this.subscribedQueries.push(query);
    return this.addSnapshotEmitter(() => {
      const [documents = []] = this.restaurant.readQueries([query]);
      const getSequences = (id: string) =>
        this.appliedSequences.get(getDocumentKey(query.collection.name, id)) ?? [];
      listener.onSnapshot(
        documents.map((data) => ({ data, appliedSequences: getSequences(data.id), updatedAt: 1 })),
      );
    });
  }

  subscribeToSnapshotsInSync(listener: () => void) {
    this.inSyncListeners.add(listener);
    return () => this.inSyncListeners.delete(listener);
  }

  async restartListeners() {
    this.emitSnapshots();
  }

  async writeOwnDocument() {}

  async sendCommands({ userId, commands }: CommandRequest) {
    if (!this.isReachable || userId !== this.userId) throw new Error("The request did not reach the server");
    const outcomes = commands.map((envelope) => this.executeCommand(userId, envelope));
    if (commands.length > 0) this.emitSnapshots();
    if (this.dropsReplies && commands.length > 0) throw new Error("The reply was dropped");
    return { outcomes, serverTime: this.restaurant.now };
  }

  async callProcedure(): Promise<never> {
    throw new Error("The memory backend has no procedures");
  }

  private addSnapshotEmitter(emit: () => void) {
    this.snapshotEmitters.add(emit);
    void Promise.resolve().then(() => this.snapshotEmitters.has(emit) && this.emitSnapshots([emit]));
    return () => this.snapshotEmitters.delete(emit);
  }

  private executeCommand(userId: string, envelope: CommandEnvelope) {
    const { result, changes } = createDeviceCommandPlanner(
      userId,
      envelope,
      this.restaurant.now,
    )(this.restaurant, true);
    this.restaurant.applyChanges(changes);
    for (const { collection, id } of changes) {
      const key = getDocumentKey(collection.name, id);
      this.appliedSequences.set(
        key,
        addAppliedSequence(this.appliedSequences.get(key) ?? [], getSender(userId, envelope)),
      );
    }
    return result;
  }
}
