import type { Domain } from "@/core/common/domain";
import { addStationCommand } from "./commands/add-station.command";
import { removeStationCommand } from "./commands/remove-station.command";
import { renameStationCommand } from "./commands/rename-station.command";

export const stationsDomain: Domain = {
  collections: [],
  commands: [addStationCommand, renameStationCommand, removeStationCommand],
};
