import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/core/common/limits";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { areSelectionsValid, resolveModifiers } from "@/core/menu/rules/modifiers";
import { lineRequestSchema, type LineRequest } from "@/core/orders/models/line-request.model";
import { getDraftUnitPrice } from "@/core/orders/rules/draft";
import { getLineToSend } from "@/core/orders/rules/draft-send";
import { StoredImageView } from "@/presentation/shared/components/stored-image-view";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useClockValue, useNow } from "@/presentation/shared/hooks/use-now";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Notice } from "@/presentation/theme/components/notice";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { StepperRow } from "@/presentation/theme/components/stepper";
import { tw } from "@/presentation/theme/lib/tw";
import { DEFAULT_LINE_OPTIONS, type LineOptions } from "../hooks/use-add-to-draft";
import { useDraftPricing, useOpeningHours } from "../hooks/use-draft-pricing";
import { usePortionLimit } from "../hooks/use-portion-limit";
import { AvailabilityButton } from "./availability-button";
import { ModifierPicker } from "./modifier-picker";
import { StockLimitPill } from "./stock-limit-pill";

const lineOptionsSchema = lineRequestSchema
  .pick({ qty: true, course: true, selections: true, note: true })
  .strip();

interface DishSheetProps {
  item: MenuItem;
  /** The draft line to edit. Without it, the sheet adds a line. */
  line?: LineRequest;
  onSubmit: (options: LineOptions) => void;
  onClose: () => void;
}

function DishOptionsSheet({ item, line, onSubmit, onClose }: DishSheetProps): ReactElement {
  const { t } = useTranslation("pos");
  const formatMoney = useFormatMoney();
  const now = useNow();
  const isOpenAt = useOpeningHours();
  const schema = lineOptionsSchema.refine(({ selections }) => areSelectionsValid(item, selections), {
    path: ["selections"],
  });
  const initialOptions = line ?? DEFAULT_LINE_OPTIONS;
  // An option that has left the menu has no chip, so the user could not deselect it.
  const knownSelections = initialOptions.selections.filter(
    (selection) => resolveModifiers(item, [selection]).length > 0,
  );
  const form = useZodForm(schema, { ...initialOptions, selections: knownSelections });
  const [qty, selections] = useWatch({ control: form.control, name: ["qty", "selections"] });
  const pricing = useDraftPricing();
  const portionLimit = usePortionLimit(item, line?.id, pricing.itemsById);
  const getUnitPrice = (addedAt: number): number =>
    getDraftUnitPrice({ itemId: item.id, selections, addedAt }, pricing);
  // Units that are already in the draft keep their price.
  const keptQty = Math.min(qty, line?.qty ?? 0);
  const keptAmount = line ? keptQty * getUnitPrice(getLineToSend(line, now, isOpenAt).addedAt) : 0;
  const currentUnitPrice = useClockValue(getUnitPrice);
  const amount = formatMoney(keptAmount + (qty - keptQty) * currentUnitPrice);

  return (
    <FormSheet
      form={form}
      title={item.name}
      submitLabel={t(line ? "dish.update" : "dish.addToOrder", { amount })}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {item.imageId && (
        <StoredImageView imageId={item.imageId} label={item.name} style={tw`h-36 rounded-3xl`} />
      )}
      {item.description !== "" && (
        <AppText variant="secondary" color="muted" style={tw`text-center`}>
          {item.description}
        </AppText>
      )}
      <FormField form={form} name="selections">
        {({ error, ...binding }) => (
          <ModifierPicker {...binding} groups={item.modifierGroups} showsErrors={error !== undefined} />
        )}
      </FormField>
      <FormField form={form} name="qty">
        {(binding) => (
          <StepperRow
            {...binding}
            label={t("dish.quantity")}
            min={1}
            max={Math.min(LIMITS.lineQuantity, portionLimit)}
          />
        )}
      </FormField>
      <StockLimitPill qty={qty} portionLimit={portionLimit} />
      <FormField form={form} name="course">
        {(binding) => <StepperRow {...binding} label={t("dish.course")} min={1} max={LIMITS.courses} />}
      </FormField>
      <FormTextField form={form} name="note" label={t("dish.note")} placeholder={t("dish.notePlaceholder")} />
      {!line && <AvailabilityButton item={item} onChanged={onClose} />}
    </FormSheet>
  );
}

export function DishSheet(props: DishSheetProps): ReactElement {
  const { t } = useTranslation("pos");
  const { item, onClose } = props;
  if (item.available) return <DishOptionsSheet {...props} />;
  return (
    <Sheet title={item.name} onClose={onClose}>
      <Notice
        tone="neutral"
        icon="ban-outline"
        message={t(item.isOutOfStock ? "dish.outOfStockMessage" : "dish.soldOutMessage")}
      />
      <AvailabilityButton item={item} onChanged={onClose} />
    </Sheet>
  );
}
