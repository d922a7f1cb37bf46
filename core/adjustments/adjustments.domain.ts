import type { Domain } from "@/core/common/domain";

export const adjustmentsDomain: Domain = {
  collections: [],
  commands: [],
  sessionQueries: [],
};
