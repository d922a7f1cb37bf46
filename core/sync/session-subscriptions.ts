import { remove } from "es-toolkit";
import type { Collection } from "@/core/common/collection";
import { getQueryKey, type Query } from "@/core/common/query";
import type { Unsubscribe } from "./backend";
import type { QuerySubscriptions } from "./query-subscriptions";

const STARTUP_CHECK_INTERVAL_MS = 1500;

/** Opens the session's queries in stages, so that the first screen waits for no data that it does not show. */
export class SessionSubscriptions {
  private queryKeys = new Set<string>();
  private unopenedQueries: Query[] = [];

  constructor(private readonly subscriptions: QuerySubscriptions) {}

  /** Opens `startupQueries` now, and the rest of `sessionQueries` after those have results. */
  openQueries(startupQueries: Query[], sessionQueries: Query[]): Unsubscribe {
    this.queryKeys = new Set(sessionQueries.map(getQueryKey));
    this.unopenedQueries = [...sessionQueries];
    for (const query of startupQueries) this.subscriptions.addQuery(query);
    const timer = setInterval(() => {
      if (!startupQueries.every((query) => this.subscriptions.hasResult(query))) return;
      clearInterval(timer);
      this.openRemainingQueries();
    }, STARTUP_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      this.unopenedQueries = [];
    };
  }

  openCollectionQueries(collection: Collection): void {
    const queries = remove(this.unopenedQueries, (query) => query.collection === collection);
    for (const query of queries) this.subscriptions.addQuery(query);
  }

  openRemainingQueries(): void {
    for (const query of this.unopenedQueries.splice(0)) this.subscriptions.addQuery(query);
  }

  hasUnopenedQueries(): boolean {
    return this.unopenedQueries.length > 0;
  }

  includesQuery(query: Query): boolean {
    return this.queryKeys.has(getQueryKey(query));
  }
}
