import { RejectionError } from "@/core/common/rejection";
import { defineDecisionCommand } from "../rules/decision-command";

/** Removes an unreadable order from the inbox without telling the platform. */
export const dismissDeliveryOrderCommand = defineDecisionCommand(
  "delivery.dismissOrder",
  "dismissed",
  (_transaction, { details }) => {
    if (details) throw new RejectionError("delivery.decisionRequired");
  },
);
