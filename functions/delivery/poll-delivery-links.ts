import { forEachAsync } from "es-toolkit";
import { error as logError } from "firebase-functions/logger";
import {
  deliveryLinkCollection,
  PLATFORM_IDS,
  type PlatformId,
} from "@/core/delivery/models/delivery-link.model";
import type { FunctionServices } from "../services";
import { pollLink } from "./poll-link";

const CONCURRENT_LINKS_PER_PLATFORM = 50;

/** Polls the enabled links of every restaurant. Each platform has its own pool, so an outage delays no other. */
export async function pollDeliveryLinks(services: FunctionServices): Promise<void> {
  const { docs } = await services.firestore
    .collectionGroup(deliveryLinkCollection.name)
    .where("enabled", "==", true)
    .select()
    .get();
  const pollPlatform = (platformId: PlatformId): Promise<void> =>
    forEachAsync(
      docs.filter(({ id }) => id === platformId),
      async ({ ref: { path } }) => {
        const [, restaurantId = ""] = path.split("/");
        await pollLink(services, restaurantId, platformId).catch((error: unknown) =>
          logError(`Polling ${path} failed`, error),
        );
      },
      { concurrency: CONCURRENT_LINKS_PER_PLATFORM },
    );
  await Promise.all(PLATFORM_IDS.map(pollPlatform));
}
