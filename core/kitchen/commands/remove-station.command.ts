import { without } from "es-toolkit";
import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { nameSchema } from "@/core/common/fields";
import { menuIndexQuery } from "@/core/menu/queries/menu.queries";
import { getStationOrReject } from "@/core/menu/rules/stations";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { reassignStation } from "../rules/reassign-station";

/** `replacement` must be another station, so the last station cannot be removed. */
export const removeStationCommand = defineCommand({
  type: "menu.removeStation",
  schema: z.strictObject({ station: nameSchema, replacement: nameSchema }),
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [menuIndexQuery],
  execute(transaction, { station, replacement }, { restaurantId }): void {
    const restaurant = transaction.getOrReject(restaurantCollection, restaurantId);
    const source = getStationOrReject(restaurant.stations, station);
    const stations = without(restaurant.stations, source);
    reassignStation(
      transaction,
      { ...restaurant, stations },
      source,
      getStationOrReject(stations, replacement),
    );
  },
});
