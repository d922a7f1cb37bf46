import { getQueryKey, type Query } from "@/core/common/query";
import type { Backend, ConfirmedDocument, QueryListener, Unsubscribe } from "./backend";
import type { SavedQueries, SavedResult } from "./saved-queries";
import { subscribeIncrementally } from "./subscribe-incrementally";

const RESUBSCRIBE_DELAY_MS = 3000;

interface Subscription {
  query: Query;
  /** Keyed by id. `null` until there is a saved result or a snapshot. */
  documents: Map<string, ConfirmedDocument> | null;
  status: "connecting" | "live" | "failed";
  unsubscribe: Unsubscribe;
}

interface SubscriptionListener {
  onSnapshot(query: Query): void;
  onError(query: Query): void;
}

function indexDocuments(documents: ConfirmedDocument[]): Map<string, ConfirmedDocument> {
  return new Map(documents.map((document) => [document.data.id, document]));
}

/** The open Firestore listeners of one restaurant, and the confirmed documents that they hold. */
export class QuerySubscriptions {
  private readonly subscriptions = new Map<string, Subscription>();

  constructor(
    private readonly backend: Backend,
    private readonly restaurantId: string,
    private readonly savedQueries: SavedQueries,
    private readonly listener: SubscriptionListener,
  ) {}

  /** Returns false if `query` was already subscribed. */
  addQuery(query: Query): boolean {
    const queryKey = getQueryKey(query);
    if (this.subscriptions.has(queryKey)) return false;
    const savedResult = this.savedQueries.getResult(query);
    const documents = savedResult && indexDocuments(savedResult.documents);
    const subscription: Subscription = {
      query,
      documents,
      status: "connecting",
      unsubscribe: () => undefined,
    };
    this.subscriptions.set(queryKey, subscription);
    this.startListener(subscription, savedResult);
    return true;
  }

  removeQuery(query: Query): void {
    this.subscriptions.get(getQueryKey(query))?.unsubscribe();
    this.subscriptions.delete(getQueryKey(query));
  }

  getQueries(): Query[] {
    return [...this.subscriptions.values()].map(({ query }) => query);
  }

  hasResult(query: Query): boolean {
    return Boolean(this.subscriptions.get(getQueryKey(query))?.documents);
  }

  isLive(query: Query): boolean {
    return this.subscriptions.get(getQueryKey(query))?.status === "live";
  }

  hasFailed(query: Query): boolean {
    return this.subscriptions.get(getQueryKey(query))?.status === "failed";
  }

  /** True while a query shows a saved result that the server has not refreshed. */
  hasStaleResult(): boolean {
    return [...this.subscriptions.values()].some(
      ({ documents, status }) => documents && status === "connecting",
    );
  }

  /** For a query with no result of its own, returns unfiltered candidates from other queries on its collection. */
  getDocuments(query: Query): ConfirmedDocument[] {
    const ownDocuments = this.subscriptions.get(getQueryKey(query))?.documents;
    if (ownDocuments) return [...ownDocuments.values()];
    return [...this.subscriptions.values()].flatMap(({ query: { collection }, documents }) => {
      if (collection !== query.collection || !documents) return [];
      return query.documentId === undefined
        ? [...documents.values()]
        : (documents.get(query.documentId) ?? []);
    });
  }

  private startListener(subscription: Subscription, savedResult: SavedResult | null): void {
    const { query } = subscription;
    const queryListener: QueryListener = {
      onSnapshot: (documents) => {
        subscription.documents = indexDocuments(documents);
        subscription.status = "live";
        this.savedQueries.setResult(query, documents);
        this.listener.onSnapshot(query);
      },
      onDisconnect: () => {
        subscription.status = "connecting";
        this.listener.onSnapshot(query);
      },
      onError: () => {
        subscription.status = "failed";
        const retryTimer = setTimeout(
          () => this.startListener(subscription, savedResult),
          RESUBSCRIBE_DELAY_MS,
        );
        subscription.unsubscribe = () => clearTimeout(retryTimer);
        this.listener.onError(query);
      },
    };
    const isWholeCollection = !query.where && !query.limit && query.documentId === undefined;
    subscription.unsubscribe =
      savedResult && isWholeCollection && query.collection.syncsIncrementally
        ? subscribeIncrementally(this.backend, this.restaurantId, query, savedResult, queryListener)
        : this.backend.subscribeToQuery(this.restaurantId, query, queryListener);
  }
}
