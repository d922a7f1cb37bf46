import { uniq } from "es-toolkit";
import { z } from "zod";
import { defineCommand } from "@/core/common/command";
import { idSchema, nameSchema } from "@/core/common/fields";
import { LIMITS } from "@/core/common/limits";
import { RejectionError } from "@/core/common/rejection";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { staffCollection } from "../models/staff.model";
import { getStaffForUpdate } from "../rules/team-access";

/** An empty `stations` means every station. */
export const assignStationsCommand = defineCommand({
  type: "team.assignStations",
  schema: z.strictObject({ staffId: idSchema, stations: z.array(nameSchema).max(LIMITS.stations) }),
  permission: "team.manage",
  canQueueOffline: false,
  execute(transaction, { staffId, stations }, { actor, restaurantId }): void {
    const { name, role } = getStaffForUpdate(transaction, actor, staffId);
    if (role !== "kitchen") throw new RejectionError("team.notKitchenStaff", { name });
    const restaurant = transaction.getOrReject(restaurantCollection, restaurantId);
    const unknownStation = stations.find((station) => !restaurant.stations.includes(station));
    if (unknownStation) throw new RejectionError("team.unknownStation", { station: unknownStation });
    transaction.update(staffCollection, staffId, { stations: uniq(stations) });
  },
});
