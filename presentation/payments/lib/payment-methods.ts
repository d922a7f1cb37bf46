import {
  staffMethodSchema,
  type Payment,
  type PaymentMethod,
  type StaffMethod,
} from "@/core/payments/models/payment.model";
import { UPI_CURRENCY } from "@/core/payments/models/upi-request.model";
import type { IconName } from "@/presentation/theme/components/icon";

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: "cash-outline",
  card: "card-outline",
  upi: "qr-code-outline",
  platform: "bicycle-outline",
};

export function listStaffMethods(currency: string): StaffMethod[] {
  return staffMethodSchema.options.filter((method) => method !== "upi" || currency === UPI_CURRENCY);
}

/** The method that a form about `payment` starts with. */
export function getDefaultMethod({ method }: Payment): StaffMethod {
  return method === "platform" ? "cash" : method;
}
