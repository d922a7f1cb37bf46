import type { Domain } from "@/core/common/domain";

export const kitchenDomain: Domain = {
  collections: [],
  commands: [],
  sessionQueries: [],
};
