import { deliveryOrderCollection } from "../models/delivery-order.model";
import { defineDecisionCommand } from "../rules/decision-command";

/** Asks the platform to cancel. The order becomes `cancelled` when the platform agrees. */
export const declineDeliveryOrderCommand = defineDecisionCommand(
  "delivery.declineOrder",
  "declined",
  (transaction, { id }) => transaction.update(deliveryOrderCollection, id, { hasOpenReports: true }),
);
