import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { nameSchema } from "@/core/common/fields";
import { addDays } from "@/core/common/time";
import { imageInputSchema } from "@/core/images/models/image.model";
import { deletePromoCommand } from "@/core/offers/commands/delete-promo.command";
import { savePromoCommand } from "@/core/offers/commands/save-promo.command";
import type { Promo } from "@/core/offers/models/promo.model";
import { createId } from "@/helpers/adapters/create-id";
import type { ResizeOptions } from "@/helpers/adapters/images";
import { i18n } from "@/helpers/i18n";
import { DeleteButton } from "@/presentation/shared/components/delete-button";
import { ImageField } from "@/presentation/shared/components/image-field";
import { FormField, FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useBusinessDate } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { DateRangeField, dateRangeFieldSchema } from "./schedule-fields";

const RESIZE_OPTIONS: ResizeOptions = { maxSize: 1080, contentType: "image/jpeg" };
const DEFAULT_DURATION_DAYS = 30;

const formSchema = z.object({
  title: nameSchema,
  image: imageInputSchema.refine(Boolean, { error: () => i18n.t("offers:rejections.imageRequired") }),
  dates: dateRangeFieldSchema,
});

/** Edits `promo`, or adds a promo when `promo` is omitted. */
export function PromoSheet({ promo, onClose }: { promo?: Promo; onClose: () => void }): ReactElement {
  const { t } = useTranslation("offers");
  const client = useRestaurantClient();
  const today = useBusinessDate();
  const [id] = useState(() => promo?.id ?? createId());
  const form = useZodForm(formSchema, {
    title: promo?.title ?? "",
    image: promo ? "keep" : null,
    dates: { from: promo?.from ?? today, to: promo?.to ?? addDays(today, DEFAULT_DURATION_DAYS) },
  });

  return (
    <FormSheet
      form={form}
      title={t(promo ? "promos.edit" : "promos.mainAction")}
      onSubmit={({ title, image, dates }) =>
        client.executeCommand(savePromoCommand, { id, title, image, ...dates })
      }
      onClose={onClose}
    >
      <FormField form={form} name="image">
        {(binding) => (
          <ImageField
            {...binding}
            label={t("promos.image")}
            hint={t("promos.imageHint")}
            storedImageId={promo?.imageId ?? null}
            resizeOptions={RESIZE_OPTIONS}
          />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="title"
        label={t("promos.titleLabel")}
        hint={t("promos.titleHint")}
        placeholder={t("promos.titlePlaceholder")}
      />
      <FormField form={form} name="dates">
        {(binding) => <DateRangeField {...binding} />}
      </FormField>
      {promo && (
        <DeleteButton
          label={t("commands.deletePromo")}
          confirmationTitle={t("deleteTitle", { name: promo.title })}
          confirmationMessage={t("promos.deleteMessage")}
          onDelete={() => client.executeCommand(deletePromoCommand, { id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
