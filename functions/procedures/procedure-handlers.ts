import { authHandlers } from "../auth/auth.handlers";
import { billingHandlers } from "../billing/billing.handlers";
import { deliveryHandlers } from "../delivery/delivery.handlers";
import { photoHandlers } from "../photo/photo.handlers";
import { pushHandlers } from "../push/push.handlers";
import { restaurantHandlers } from "../restaurant/restaurant.handlers";
import { teamHandlers } from "../team/team.handlers";
import { upiHandlers } from "../upi/upi.handlers";
import type { ProcedureHandler } from "./procedure-handler";

export const PROCEDURE_HANDLERS: ProcedureHandler[] = [
  ...authHandlers,
  ...billingHandlers,
  ...deliveryHandlers,
  ...photoHandlers,
  ...pushHandlers,
  ...restaurantHandlers,
  ...teamHandlers,
  ...upiHandlers,
];
