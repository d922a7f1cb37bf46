import { isEqual, uniq, xorWith } from "es-toolkit";
import type { CommandContext } from "@/core/common/command";
import type { Transaction } from "@/core/common/transaction";
import { menuItemCollection, type MenuItem } from "../models/menu-item.model";

const MAX_NAMED_DISHES = 10;

interface PriceChange {
  /** The dish's name, followed by the options whose price changed. */
  label: string;
  /** `null` if only options changed. */
  newBasePrice: number | null;
}

function listPricedOptions(item: MenuItem): { groupId: string; name: string; priceDelta: number }[] {
  return item.modifierGroups
    .flatMap(({ id, options }) => options.map((option) => ({ ...option, groupId: id })))
    .filter(({ priceDelta }) => priceDelta !== 0);
}

function findPriceChange(before: MenuItem, after: MenuItem): PriceChange | null {
  const newBasePrice = before.basePrice === after.basePrice ? null : after.basePrice;
  const changedOptions = xorWith(listPricedOptions(before), listPricedOptions(after), isEqual);
  const optionNames = uniq(changedOptions.map(({ name }) => name));
  if (optionNames.length > 0) return { label: `${after.name} (${optionNames.join(", ")})`, newBasePrice };
  return newBasePrice === null ? null : { label: after.name, newBasePrice };
}

/** Lists the command in the activity log if `transaction` has repriced an existing dish or one of its options. */
export function auditPriceChanges(transaction: Transaction, context: CommandContext): void {
  const changes = transaction
    .getChangesIn(menuItemCollection)
    .map(({ before, after }) => before && after && findPriceChange(before, after))
    .filter((change) => change !== null);
  const [firstChange] = changes;
  if (!firstChange) return;
  const labels = changes.slice(0, MAX_NAMED_DISHES).map(({ label }) => label);
  if (changes.length > MAX_NAMED_DISHES) labels.push(`+${changes.length - MAX_NAMED_DISHES}`);
  const amount = changes.length === 1 ? firstChange.newBasePrice : null;
  context.recordAudit({ subject: labels.join(", "), reason: null, amount });
}
