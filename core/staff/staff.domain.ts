import type { Domain } from "@/core/common/domain";
import { staffCollection, staffContactCollection } from "./models/staff.model";
import { staffQuery } from "./queries/staff.queries";

export const staffDomain: Domain = {
  collections: [staffCollection, staffContactCollection],
  commands: [],
  sessionQueries: [staffQuery],
};
