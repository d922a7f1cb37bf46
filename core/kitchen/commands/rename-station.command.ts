import { without } from "es-toolkit";
import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { nameSchema } from "@/core/common/fields";
import { menuIndexQuery } from "@/core/menu/queries/menu.queries";
import { assertStationNameIsUnique, getStationOrReject } from "@/core/menu/rules/stations";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { reassignStation } from "../rules/reassign-station";

export const renameStationCommand = defineCommand({
  type: "menu.renameStation",
  schema: z.strictObject({ station: nameSchema, name: nameSchema }),
  permission: "menu.manage",
  canQueueOffline: false,
  getPrefetchQueries: () => [menuIndexQuery],
  execute(transaction, { station, name }, { restaurantId }): void {
    const restaurant = transaction.getOrReject(restaurantCollection, restaurantId);
    const source = getStationOrReject(restaurant.stations, station);
    assertStationNameIsUnique(without(restaurant.stations, source), name);
    reassignStation(transaction, restaurant, source, name);
  },
});
