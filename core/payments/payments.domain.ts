import type { Domain } from "@/core/common/domain";
import { endTabCommand } from "./commands/end-tab.command";
import { takePaymentCommand } from "./commands/take-payment.command";
import { paymentCollection } from "./models/payment.model";
import { refundCollection } from "./models/refund.model";

export const paymentsDomain: Domain = {
  collections: [paymentCollection, refundCollection],
  commands: [endTabCommand, takePaymentCommand],
  sessionQueries: [],
};
