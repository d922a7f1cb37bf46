import { once } from "es-toolkit";
import type { Collection } from "@/core/common/collection";
import { getQueryKey, type Query } from "@/core/common/query";
import type { Unsubscribe } from "./backend";
import type { QuerySubscriptions } from "./query-subscriptions";

const STARTUP_CHECK_INTERVAL_MS = 1500;

/** Opens the session's queries in stages, so that the first screen waits for no data that it does not show. */
export class SessionSubscriptions {
  private getSessionQueries: () => Query[] = () => [];
  private isComplete = false;

  constructor(private readonly subscriptions: QuerySubscriptions) {}

  /**
   * Opens `startupQueries` now, and the other session queries after those have results.
   * `getSessionQueries` is called on demand, because it loads every domain's models.
   */
  openQueries(startupQueries: Query[], getSessionQueries: () => Query[]): Unsubscribe {
    this.getSessionQueries = once(getSessionQueries);
    for (const query of startupQueries) this.subscriptions.addQuery(query);
    const timer = setInterval(() => {
      if (!startupQueries.every((query) => this.subscriptions.hasResult(query))) return;
      clearInterval(timer);
      this.isComplete = true;
      for (const query of this.getSessionQueries()) this.subscriptions.addQuery(query);
    }, STARTUP_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      this.getSessionQueries = () => [];
    };
  }

  openCollectionQueries(collection: Collection): void {
    const queries = this.getSessionQueries().filter((query) => query.collection === collection);
    for (const query of queries) this.subscriptions.addQuery(query);
  }

  /** False until every session query is open, and while one shows a result that its listener does not update. */
  areResultsLive(): boolean {
    const isOutdated = (query: Query): boolean =>
      this.subscriptions.hasResult(query) && !this.subscriptions.isLive(query);
    return this.isComplete && !this.getSessionQueries().some(isOutdated);
  }

  includesQuery(query: Query): boolean {
    return this.getSessionQueries().map(getQueryKey).includes(getQueryKey(query));
  }
}
