import type { OrderLine } from "@/core/orders/models/order-line.model";

/** `2 × Butter Naan`. */
export function formatLineTitle({ qty, nameSnapshot }: OrderLine): string {
  return `${qty} × ${nameSnapshot}`;
}

/** No-break spaces keep each quantity on the same row as its dish. */
export function formatLineList(lines: readonly OrderLine[]): string {
  return lines.map(({ qty, nameSnapshot }) => `${qty}\u00A0×\u00A0${nameSnapshot}`).join(", ");
}

export function formatLineModifiers({ modifiers }: Pick<OrderLine, "modifiers">): string {
  return modifiers.map(({ name }) => name).join(" · ");
}
