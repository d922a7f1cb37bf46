import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { nameSchema, phoneSchema } from "@/core/common/fields";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { usePosStore } from "../store/pos.store";

const customerSchema = z.object({ customerName: nameSchema, phone: phoneSchema });

interface CustomerSheetProps {
  submitLabel?: string;
  onSaved?: (customer: z.infer<typeof customerSchema>) => void;
  onClose: () => void;
}

export function CustomerSheet({ submitLabel, onSaved, onClose }: CustomerSheetProps): ReactElement {
  const { t } = useTranslation("pos");
  const store = usePosStore();
  const form = useZodForm(customerSchema, store.getState().customer ?? { customerName: "", phone: "" });
  const saveCustomer = (customer: z.infer<typeof customerSchema>): void => {
    store.setState({ customer });
    onSaved?.(customer);
  };
  return (
    <FormSheet
      form={form}
      title={t("target.takeaway")}
      submitLabel={submitLabel}
      onSubmit={saveCustomer}
      onClose={onClose}
    >
      <FormTextField form={form} name="customerName" label={t("customer.name")} autoCapitalize="words" />
      <FormTextField form={form} name="phone" label={t("customer.phone")} inputMode="tel" />
    </FormSheet>
  );
}
