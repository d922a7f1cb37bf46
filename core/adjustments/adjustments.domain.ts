import type { Domain } from "@/core/common/domain";
import { applyDiscountCommand } from "./commands/apply-discount.command";
import { clearReviewFlagsCommand } from "./commands/clear-review-flags.command";
import { compLineCommand } from "./commands/comp-line.command";
import { mergeTabsCommand } from "./commands/merge-tabs.command";
import { moveLinesCommand } from "./commands/move-lines.command";
import { moveTabCommand } from "./commands/move-tab.command";
import { reassignTabCommand } from "./commands/reassign-tab.command";
import { removeDiscountCommand } from "./commands/remove-discount.command";
import { setCoversCommand } from "./commands/set-covers.command";
import { voidLineCommand } from "./commands/void-line.command";

export const adjustmentsDomain: Domain = {
  collections: [],
  commands: [
    applyDiscountCommand,
    clearReviewFlagsCommand,
    compLineCommand,
    mergeTabsCommand,
    moveLinesCommand,
    moveTabCommand,
    reassignTabCommand,
    removeDiscountCommand,
    setCoversCommand,
    voidLineCommand,
  ],
};
