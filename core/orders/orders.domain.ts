import type { Domain } from "@/core/common/domain";
import { advanceLinesCommand } from "./commands/advance-lines.command";
import { dismissReturnedLineCommand } from "./commands/dismiss-returned-line.command";
import { openTableCommand } from "./commands/open-table.command";
import { sendOrderCommand } from "./commands/send-order.command";
import { orderLineCollection } from "./models/order-line.model";
import { returnedLineCollection } from "./models/returned-line.model";
import { tabCollection, tabContactCollection } from "./models/tab.model";

export const ordersDomain: Domain = {
  collections: [orderLineCollection, returnedLineCollection, tabCollection, tabContactCollection],
  commands: [advanceLinesCommand, openTableCommand, sendOrderCommand, dismissReturnedLineCommand],
};
