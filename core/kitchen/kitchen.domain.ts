import type { Domain } from "@/core/common/domain";
import { acknowledgeVoidsCommand } from "./commands/acknowledge-voids.command";
import { fireCourseCommand } from "./commands/fire-course.command";
import { recallLinesCommand } from "./commands/recall-lines.command";
import { recordPrintCommand } from "./commands/record-print.command";
import { deviceCollection } from "./models/device.model";

export const kitchenDomain: Domain = {
  collections: [deviceCollection],
  commands: [fireCourseCommand, recallLinesCommand, acknowledgeVoidsCommand, recordPrintCommand],
};
