import type { Query } from "@/core/common/query";
import type { Clock } from "@/core/common/time";
import { diffLines, type LineChange } from "@/core/kitchen/rules/line-events";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { Unsubscribe } from "@/core/sync/backend";
import type { LiveQueries } from "@/core/sync/live-queries";
import { captureStartTime } from "./start-time";

/**
 * Reports each change to the result of `linesQuery` from now on. The server's first result also holds everything that
 * happened while the app was closed, so of that result only lines sent or fired since this call are reported.
 */
export function observeLineChanges(
  liveQueries: Pick<LiveQueries, "computeResult" | "observeQuery">,
  linesQuery: Query<OrderLine>,
  clock: Clock,
  listener: (changes: LineChange[]) => void,
): Unsubscribe {
  const getStartTime = captureStartTime(clock);
  const isSinceStart = ({ after }: LineChange): boolean =>
    (after.firedAt ?? after.createdAt) >= getStartTime();
  const initialResult = liveQueries.computeResult(linesQuery);
  let previousLines = initialResult.documents;
  let hasServerResult = !initialResult.isStale;

  return liveQueries.observeQuery(linesQuery, ({ documents, isStale }) => {
    const changes = diffLines(previousLines, documents).filter(
      (change) => hasServerResult || isSinceStart(change),
    );
    previousLines = documents;
    hasServerResult ||= !isStale;
    if (changes.length > 0) listener(changes);
  });
}
