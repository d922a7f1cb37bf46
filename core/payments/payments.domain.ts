import type { Domain } from "@/core/common/domain";
import { applyExcessCommand } from "./commands/apply-excess.command";
import { correctMethodCommand } from "./commands/correct-method.command";
import { endTabCommand } from "./commands/end-tab.command";
import { refundExcessCommand } from "./commands/refund-excess.command";
import { refundSaleCommand } from "./commands/refund-sale.command";
import { removeSplitCommand } from "./commands/remove-split.command";
import { saveBillSettingsCommand } from "./commands/save-bill-settings.command";
import { splitTabCommand } from "./commands/split-tab.command";
import { takePaymentCommand } from "./commands/take-payment.command";
import { billSettingsCollection } from "./models/bill-settings.model";
import { invoiceCollection } from "./models/bill.model";
import { paymentCollection } from "./models/payment.model";
import { refundCollection } from "./models/refund.model";
import { upiRequestCollection } from "./models/upi-request.model";

export const paymentsDomain: Domain = {
  collections: [
    billSettingsCollection,
    invoiceCollection,
    paymentCollection,
    refundCollection,
    upiRequestCollection,
  ],
  commands: [
    applyExcessCommand,
    correctMethodCommand,
    endTabCommand,
    refundExcessCommand,
    refundSaleCommand,
    removeSplitCommand,
    saveBillSettingsCommand,
    splitTabCommand,
    takePaymentCommand,
  ],
};
