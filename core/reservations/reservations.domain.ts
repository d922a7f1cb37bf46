import type { Domain } from "@/core/common/domain";

export const reservationsDomain: Domain = {
  collections: [],
  commands: [],
  sessionQueries: [],
};
