import type { Tone } from "@/constants/theme";
import type { CommandType } from "@/core/common/command";
import type { IconName } from "@/presentation/theme/components/icon";

export interface ActivityCategory {
  name: "voids" | "comps" | "discounts" | "refunds" | "overrides" | "transfers";
  icon: IconName;
  tone: Tone;
  types: CommandType[];
}

export const ACTIVITY_CATEGORIES: ActivityCategory[] = [
  {
    name: "voids",
    icon: "close-circle-outline",
    tone: "danger",
    types: ["orders.voidLine", "delivery.cancelOrder"],
  },
  { name: "comps", icon: "gift-outline", tone: "info", types: ["orders.compLine"] },
  {
    name: "discounts",
    icon: "pricetag-outline",
    tone: "info",
    types: ["orders.applyDiscount", "orders.removeDiscount"],
  },
  {
    name: "refunds",
    icon: "arrow-undo-outline",
    tone: "danger",
    types: ["payments.refundSale", "payments.refundExcess"],
  },
  { name: "overrides", icon: "time-outline", tone: "warning", types: ["pos.sendOrder"] },
  {
    name: "transfers",
    icon: "swap-horizontal-outline",
    tone: "neutral",
    types: ["orders.moveTab", "orders.mergeTabs", "orders.moveLines", "orders.reassignTab"],
  },
];

export function findActivityCategory(type: string): ActivityCategory | undefined {
  return ACTIVITY_CATEGORIES.find(({ types }) => types.some((candidate) => candidate === type));
}
