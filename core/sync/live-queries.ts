import {
  QueryClient,
  QueryObserver,
  notifyManager,
  skipToken,
  type QueryCacheNotifyEvent,
  type SkipToken,
} from "@tanstack/react-query";
import { throttle } from "es-toolkit";
import { shallow } from "zustand/vanilla/shallow";
import type { Entity } from "@/core/common/collection";
import { hasSameItems } from "@/core/common/has-same-items";
import { createDocumentQuery, getQueryKey, type Query } from "@/core/common/query";
import { senderCursorCollection, type SenderCursor } from "@/core/common/sender";
import type { DocumentSource } from "@/core/common/transaction";
import type { Backend, Unsubscribe } from "./backend";
import { computeOptimisticView, type OptimisticView } from "./optimistic-view";
import type { Outbox, OutboxEntry } from "./outbox";
import { QuerySubscriptions } from "./query-subscriptions";
import type { SavedQueries } from "./saved-queries";
import { SessionSubscriptions } from "./session-subscriptions";
import { logBackgroundError } from "./sync-environment";

/** How long a listener stays open after its last observer unmounts. */
const LISTENER_RETENTION_MS = 30_000;
const SAVE_INTERVAL_MS = 500;

export interface LiveResult<T extends Entity = Entity> extends OptimisticView<T> {
  /** While `loading` or `failed`, `documents` holds the matches that other queries have cached. */
  status: "loading" | "ready" | "failed";
  /** True while the listener is connecting, disconnected or failed. */
  isStale: boolean;
}

interface LiveQueryOptions<T extends Entity> {
  queryKey: [string];
  queryFn: SkipToken;
  initialData: () => LiveResult<T>;
  meta: { query: Query };
}

interface LiveQueriesDependencies {
  backend: Backend;
  outbox: Outbox;
  savedQueries: SavedQueries;
  restaurantId: string;
  deviceId: string;
  senderId: string;
  onListenerError(): void;
}

/** Feeds the TanStack Query cache with confirmed documents plus optimistic writes. Observers open listeners. */
export class LiveQueries implements DocumentSource {
  readonly queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: LISTENER_RETENTION_MS, structuralSharing: false } },
  });
  private readonly subscriptions: QuerySubscriptions;
  private readonly sessionSubscriptions: SessionSubscriptions;
  /** One per query key, shared by all of its listeners. */
  private readonly observers = new Map<string, QueryObserver<LiveResult>>();
  private readonly cursorQuery: Query<SenderCursor>;
  private readonly changedCollectionNames = new Set<string>();
  /** Every listener reflects this sender's commands up to this sequence. */
  private confirmedSequence = 0;
  private readonly scheduleSave = throttle(
    () => this.saveResults().catch(logBackgroundError),
    SAVE_INTERVAL_MS,
    {
      edges: ["trailing"],
    },
  );

  constructor(private readonly dependencies: LiveQueriesDependencies) {
    const { backend, restaurantId, savedQueries, senderId } = dependencies;
    this.cursorQuery = createDocumentQuery(senderCursorCollection, senderId);
    this.subscriptions = new QuerySubscriptions(backend, restaurantId, savedQueries, {
      onSnapshot: (query) => this.changedCollectionNames.add(query.collection.name),
      onError: (query) => {
        this.publishResult(query);
        dependencies.onListenerError();
      },
    });
    this.sessionSubscriptions = new SessionSubscriptions(this.subscriptions);
  }

  startListening(startupQueries: Query[], getSessionQueries: () => Query[]): Unsubscribe {
    const unsubscribers = [
      this.queryClient.getQueryCache().subscribe((event) => this.handleCacheEvent(event)),
      this.dependencies.backend.subscribeToSnapshotsInSync(() => this.handleSnapshotsInSync()),
      this.dependencies.outbox.store.subscribe(({ entries }, previous) => {
        const [current, earlier] = [new Set(entries), new Set(previous.entries)];
        this.markEntriesChanged(entries.filter((entry) => !earlier.has(entry)));
        this.markEntriesChanged(previous.entries.filter((entry) => !current.has(entry)));
        this.publishChanges();
      }),
      this.sessionSubscriptions.openQueries(startupQueries, () => [this.cursorQuery, ...getSessionQueries()]),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      for (const query of this.subscriptions.getQueries()) this.subscriptions.removeQuery(query);
      this.scheduleSave.cancel();
      this.queryClient.clear();
    };
  }

  getQueryOptions<T extends Entity>(query: Query<T>): LiveQueryOptions<T> {
    const initialData = (): LiveResult<T> => this.computeResult(query);
    return { queryKey: [getQueryKey(query)], queryFn: skipToken, initialData, meta: { query } };
  }

  /** `listener` is called on each change, not for the current result. */
  observeQuery<T extends Entity>(query: Query<T>, listener: (result: LiveResult<T>) => void): Unsubscribe {
    return this.getObserver(query).subscribe(({ data }) => {
      // An error here must not reach `enqueueCommand`, whose caller would repeat a command that is stored.
      try {
        listener(data as LiveResult<T>);
      } catch (error) {
        logBackgroundError(error);
      }
    });
  }

  /** The cached result, which keeps its identity until it changes. */
  getResult<T extends Entity>(query: Query<T>): LiveResult<T> {
    return this.getObserver(query).getCurrentQuery().state.data as LiveResult<T>;
  }

  /** Evaluates `query` over what the device holds now. It opens no listener for `query` itself. */
  computeResult<T extends Entity>(query: Query<T>): LiveResult<T> {
    if (!this.subscriptions.hasResult(query))
      this.sessionSubscriptions.openCollectionQueries(query.collection);
    const confirmedDocuments = this.subscriptions.getDocuments(query);
    const { senderId } = this.dependencies;
    const view = computeOptimisticView(query, confirmedDocuments, this.getOverlaidEntries(), senderId);
    const isDocumentCached = query.documentId !== undefined && view.documents.length > 0;
    const isReady = this.subscriptions.hasResult(query) || isDocumentCached;
    const waitingStatus = this.subscriptions.hasFailed(query) ? "failed" : "loading";
    return {
      ...(view as OptimisticView<T>),
      status: isReady ? "ready" : waitingStatus,
      isStale: !this.subscriptions.isLive(query),
    };
  }

  readQueries(queries: readonly Query[]): Entity[][] {
    return queries.map((query) => this.computeResult(query).documents);
  }

  /** True if a listener is disconnected, or has not shown a command that the server has applied. */
  isBehindServer(): boolean {
    return (
      this.subscriptions.hasStaleResult() || this.getOverlaidEntries().some(({ outcome }) => outcome !== null)
    );
  }

  private getObserver(query: Query): QueryObserver<LiveResult> {
    const queryKey = getQueryKey(query);
    const observer =
      this.observers.get(queryKey) ??
      new QueryObserver<LiveResult>(this.queryClient, this.getQueryOptions(query));
    this.observers.set(queryKey, observer);
    return observer;
  }

  private getOverlaidEntries(): OutboxEntry[] {
    return this.dependencies.outbox
      .getEntries()
      .filter((entry) => this.isTrackedByCursor(entry) && entry.sequence > this.confirmedSequence)
      .filter((entry) => entry.outcome?.status !== "rejected");
  }

  /** False for an entry of another restaurant, and for one that was restored from another device's backup. */
  private isTrackedByCursor({ restaurantId, deviceId }: OutboxEntry): boolean {
    return restaurantId === this.dependencies.restaurantId && deviceId === this.dependencies.deviceId;
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const query = event.query.meta?.query as Query | undefined;
    if (!query) return;
    if (event.type === "observerAdded" && this.subscriptions.addQuery(query)) this.publishResult(query);
    if (event.type !== "removed") return;
    this.observers.delete(getQueryKey(query));
    if (!this.sessionSubscriptions.includesQuery(query)) this.subscriptions.removeQuery(query);
  }

  private handleSnapshotsInSync(): void {
    const cursor = this.subscriptions.getDocuments(this.cursorQuery)[0]?.data as SenderCursor | undefined;
    const isCurrent = this.sessionSubscriptions.areResultsLive() && !this.subscriptions.hasStaleResult();
    if (cursor && cursor.sequence > this.confirmedSequence && isCurrent) {
      this.markEntriesChanged(this.getOverlaidEntries());
      this.confirmedSequence = cursor.sequence;
      this.scheduleSave();
    }
    if (this.changedCollectionNames.size > 0) this.publishChanges();
  }

  private markEntriesChanged(entries: readonly OutboxEntry[]): void {
    for (const { collectionName } of entries.flatMap(({ optimisticWrites }) => optimisticWrites)) {
      this.changedCollectionNames.add(collectionName);
    }
  }

  private publishChanges(): void {
    const queries = this.queryClient
      .getQueryCache()
      .getAll()
      .map(({ meta }) => meta?.query as Query)
      .filter(({ collection }) => this.changedCollectionNames.has(collection.name));
    this.changedCollectionNames.clear();
    notifyManager.batch(() => queries.forEach((query) => this.publishResult(query)));
    this.scheduleSave();
  }

  /** Keeps the identity of each unchanged part of the result, so that observers skip the render. */
  private publishResult(query: Query): void {
    this.queryClient.setQueryData<LiveResult>([getQueryKey(query)], (previous) => {
      if (!previous) return undefined;
      const next = this.computeResult(query);
      const merged: LiveResult = {
        status: next.status,
        isStale: next.isStale,
        documents: hasSameItems(previous.documents, next.documents) ? previous.documents : next.documents,
        pendingIds: shallow(previous.pendingIds, next.pendingIds) ? previous.pendingIds : next.pendingIds,
      };
      return shallow(previous, merged) ? undefined : merged;
    });
  }

  /** Applied entries are deleted only after the save, so an offline restart still shows their writes. */
  private async saveResults(): Promise<void> {
    const { outbox, savedQueries } = this.dependencies;
    const savedSequence = this.confirmedSequence;
    await savedQueries.flushResults();
    await outbox.deleteEntries(
      (entry) =>
        entry.outcome?.status === "applied" &&
        (!this.isTrackedByCursor(entry) || entry.sequence <= savedSequence),
    );
  }
}
