import { createQuery } from "@/core/common/query";
import { deviceCollection } from "../models/device.model";

const MAX_ALERTED_DEVICES = 200;

export const recentDevicesQuery = createQuery(deviceCollection, {
  orderBy: ["registeredAt", "desc"],
  limit: MAX_ALERTED_DEVICES,
});
