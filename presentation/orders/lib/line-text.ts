import type { OrderLine } from "@/core/orders/models/order-line.model";

/** `2 × Butter Naan`. */
export function formatLineTitle({ qty, nameSnapshot }: OrderLine): string {
  return `${qty} × ${nameSnapshot}`;
}

export function formatLineModifiers({ modifiers }: OrderLine): string {
  return modifiers.map(({ name }) => name).join(" · ");
}
