import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { nameSchema } from "@/core/common/fields";
import { appendStations, assertStationNameIsUnique } from "@/core/menu/rules/stations";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";

export const addStationCommand = defineCommand({
  type: "menu.addStation",
  schema: z.strictObject({ name: nameSchema }),
  permission: "menu.manage",
  canQueueOffline: false,
  execute(transaction, { name }, { restaurantId }): void {
    const { stations } = transaction.getOrReject(restaurantCollection, restaurantId);
    assertStationNameIsUnique(stations, name);
    transaction.update(restaurantCollection, restaurantId, { stations: appendStations(stations, [name]) });
  },
});
