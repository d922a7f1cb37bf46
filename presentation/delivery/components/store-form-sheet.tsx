import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DeliveryLink, PlatformId } from "@/core/delivery/models/delivery-link.model";
import {
  connectStoreProcedure,
  disconnectStoreProcedure,
  storeDetailsSchema,
} from "@/core/delivery/procedures/delivery.procedures";
import { DeleteButton } from "@/presentation/shared/components/delete-button";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";

const newStoreSchema = storeDetailsSchema.extend({
  clientSecret: storeDetailsSchema.shape.clientSecret.min(1),
});
const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;

interface StoreFormSheetProps {
  platform: PlatformId;
  link: DeliveryLink | undefined;
  onClose: () => void;
}

export function StoreFormSheet({ platform, link, onClose }: StoreFormSheetProps): ReactElement {
  const { t } = useTranslation("delivery");
  const connectStore = useProcedure(connectStoreProcedure);
  const disconnectStore = useProcedure(disconnectStoreProcedure);
  const form = useZodForm(link ? storeDetailsSchema : newStoreSchema, {
    name: link?.name ?? "",
    storeId: link?.storeId ?? "",
    clientId: link?.clientId ?? "",
    clientSecret: "",
  });
  return (
    <FormSheet
      form={form}
      title={t("platform.slot", { platform })}
      submitLabel={link ? undefined : t("platform.connect")}
      onSubmit={(details) => connectStore({ ...details, platform })}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t("form.name")}
        hint={t("form.nameHint")}
        autoCapitalize="words"
      />
      <FormTextField form={form} name="storeId" label={t("form.storeId")} {...VERBATIM_INPUT_PROPS} />
      <FormTextField form={form} name="clientId" label={t("form.clientId")} {...VERBATIM_INPUT_PROPS} />
      <FormTextField
        form={form}
        name="clientSecret"
        label={t("form.clientSecret")}
        hint={t(link ? "form.savedSecretHint" : "form.newSecretHint")}
        secureTextEntry
        {...VERBATIM_INPUT_PROPS}
      />
      {link && (
        <DeleteButton
          label={t("form.disconnect")}
          confirmationTitle={t("form.disconnectTitle", { name: link.name })}
          confirmationMessage={t("form.disconnectMessage")}
          onDelete={() => disconnectStore({ platform }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
