import type { Billing } from "@/core/restaurant/models/billing";

export function createLocalBilling(): Billing | undefined {
  return undefined;
}
