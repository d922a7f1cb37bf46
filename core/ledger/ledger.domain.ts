import type { Domain } from "@/core/common/domain";
import { changeFloatCommand } from "./commands/change-float.command";
import { closeShiftCommand } from "./commands/close-shift.command";
import { payInCommand, payOutCommand } from "./commands/move-cash.command";
import { openShiftCommand } from "./commands/open-shift.command";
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
  commands: [openShiftCommand, changeFloatCommand, payInCommand, payOutCommand, closeShiftCommand],
};
