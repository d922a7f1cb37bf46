import type { Domain } from "@/core/common/domain";

export const guestsDomain: Domain = {
  collections: [],
  commands: [],
  sessionQueries: [],
};
