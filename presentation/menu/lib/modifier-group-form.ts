import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { formatDecimalAmount } from "@/core/common/money";
import { normalizeName } from "@/core/common/text";
import { hasUniqueNames, modifierGroupSchema, type ModifierGroup } from "@/core/menu/models/modifier.model";
import { getMinimumSelectionCount } from "@/core/menu/rules/modifiers";
import { parsePriceDelta } from "@/core/menu/rules/parse-price-delta";
import { createId } from "@/helpers/adapters/create-id";
import { i18n } from "@/helpers/i18n";
import type { ZodForm } from "@/presentation/shared/forms/use-zod-form";

interface ModifierGroupFormValues extends Omit<ModifierGroup, "options"> {
  options: { name: string; priceDelta: string }[];
}
export type ModifierGroupForm = ZodForm<ModifierGroupFormValues, ModifierGroup>;

export const BLANK_OPTION = { name: "", priceDelta: "" };

function createPriceDeltaTextSchema(currency: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parsePriceDelta(text, currency))
    .pipe(z.number({ error: () => i18n.t("menu:modifiers.invalidPriceDelta") }));
}

function addGroupIssues({ min, max, options }: ModifierGroup, context: z.RefinementCtx): void {
  const names = options.map(({ name }) => normalizeName(name));
  names.forEach((name, index) => {
    if (name === "" || names.indexOf(name) === index) return;
    const message = i18n.t("menu:modifiers.duplicateOption");
    context.addIssue({ code: "custom", path: ["options", index, "name"], message });
  });
  if (min > Math.min(max, options.length)) {
    context.addIssue({ code: "custom", path: ["min"], message: i18n.t("menu:modifiers.minTooLarge") });
  }
}

export function createModifierGroupFormSchema(
  otherGroups: readonly ModifierGroup[],
  currency: string,
): z.ZodType<ModifierGroup, ModifierGroupFormValues> {
  return modifierGroupSchema
    .extend({
      name: nameSchema.refine((name) => hasUniqueNames([...otherGroups, { name }]), {
        error: () => i18n.t("menu:modifiers.duplicateGroup"),
      }),
      options: z.array(z.object({ name: nameSchema, priceDelta: createPriceDeltaTextSchema(currency) })),
    })
    .superRefine(addGroupIssues);
}

export function getModifierGroupValues(
  group: ModifierGroup | null,
  currency: string,
): ModifierGroupFormValues {
  if (!group) return { id: createId(), name: "", required: false, min: 0, max: 1, options: [BLANK_OPTION] };
  const options = group.options.map(({ name, priceDelta }) => ({
    name,
    priceDelta: priceDelta === 0 ? "" : formatDecimalAmount(priceDelta, currency),
  }));
  return { ...group, min: getMinimumSelectionCount(group), options };
}
