import { acceptOrder } from "../rules/accept-order";
import { defineDecisionCommand } from "../rules/decision-command";

/** Sends the whole order to the kitchen, whatever the hours and the stock. */
export const acceptDeliveryOrderCommand = defineDecisionCommand(
  "delivery.acceptOrder",
  "accepted",
  acceptOrder,
);
