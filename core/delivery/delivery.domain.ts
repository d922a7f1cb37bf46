import type { Domain } from "@/core/common/domain";

export const deliveryDomain: Domain = {
  collections: [],
  commands: [],
  sessionQueries: [],
};
