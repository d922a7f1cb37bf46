import { createQuery } from "@/core/common/query";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";

/** Later flags appear as a manager clears these. */
const MAX_FLAGS_LISTED = 50;

export const flaggedTabsQuery = createQuery(tabCollection, {
  where: [["needsReview", "==", true]],
  limit: MAX_FLAGS_LISTED,
  storageKey: "flaggedTabs",
});

export const flaggedLinesQuery = createQuery(orderLineCollection, {
  where: [["reviewFlag", "in", ["unknownItem", "acceptedOffline"]]],
  limit: MAX_FLAGS_LISTED,
  storageKey: "flaggedLines",
});
