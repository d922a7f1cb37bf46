import type { Domain } from "@/core/common/domain";
import { dayTotalsCollection, monthTotalsCollection } from "./models/sales-totals.model";
import { serialCounterCollection } from "./models/serial-counter.model";
import { currentShiftCollection, shiftCollection } from "./models/shift.model";

export const ledgerDomain: Domain = {
  collections: [
    dayTotalsCollection,
    monthTotalsCollection,
    serialCounterCollection,
    currentShiftCollection,
    shiftCollection,
  ],
  commands: [],
  sessionQueries: [],
};
