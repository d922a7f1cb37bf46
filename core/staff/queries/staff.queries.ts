import { createQuery } from "@/core/common/query";
import { staffCollection } from "../models/staff.model";

export const staffQuery = createQuery(staffCollection, { storageKey: "staff" });
