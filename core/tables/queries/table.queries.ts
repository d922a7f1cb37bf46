import { createQuery } from "@/core/common/query";
import { tableCollection } from "../models/table.model";

export const tablesQuery = createQuery(tableCollection, { storageKey: "tables" });
