import { createQuery } from "@/core/common/query";
import { staffCollection, staffContactCollection } from "../models/staff.model";

export const staffQuery = createQuery(staffCollection, { storageKey: "staff" });

export const staffContactsQuery = createQuery(staffContactCollection);
