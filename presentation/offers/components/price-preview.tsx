import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { calculateRulePrice, isItemTargeted } from "@/core/offers/rules/pricing";
import type { ZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { Notice } from "@/presentation/theme/components/notice";
import {
  createValueTextSchema,
  type PriceRuleFormInput,
  type PriceRuleFormOutput,
} from "../lib/price-rule-form";

/** Shows the rule's effect on one targeted dish. A dish whose price would rise takes precedence. */
export function PricePreview({
  form,
}: {
  form: ZodForm<PriceRuleFormInput, PriceRuleFormOutput>;
}): ReactElement | null {
  const { t } = useTranslation("offers");
  const { currency } = useRestaurant();
  const formatMoney = useFormatMoney();
  const [kind, valueText, targetIds] = useWatch({
    control: form.control,
    name: ["kind", "value", "targetIds"],
  });
  const targetedItems = useDocuments(menuItemsQuery).filter((item) => isItemTargeted(item, targetIds));
  const { data: value } = createValueTextSchema(kind, currency).safeParse(valueText);
  if (value === undefined) return null;

  const raisedItem = targetedItems.find((item) => calculateRulePrice(item, { kind, value }) > item.basePrice);
  const exampleItem = raisedItem ?? targetedItems[0];
  if (!exampleItem) return null;
  return (
    <Notice
      tone={raisedItem ? "warning" : "neutral"}
      message={t(raisedItem ? "prices.raisedPreview" : "prices.preview", {
        name: exampleItem.name,
        basePrice: formatMoney(exampleItem.basePrice),
        price: formatMoney(calculateRulePrice(exampleItem, { kind, value })),
      })}
    />
  );
}
