import type { ReactElement } from "react";
import { useController, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import type { ZodForm } from "@/presentation/shared/forms/use-zod-form";
import { Chip } from "@/presentation/theme/components/chip";
import { tw } from "@/presentation/theme/lib/tw";

interface ReasonFieldProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  name: FieldPath<Input>;
  /** Selects the common reasons that are offered as one-tap chips. */
  kind: "void" | "comp" | "discount";
}

export function ReasonField<Input extends FieldValues, Output>({
  form,
  name,
  kind,
}: ReasonFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation("orders");
  const { field } = useController({ control: form.control, name });
  const commonReasons = Object.values(t(`${kind}.reasons`, { returnObjects: true }));
  return (
    <View style={tw`gap-2`}>
      <FormTextField
        form={form}
        name={name}
        label={t("adjustment.reason")}
        placeholder={t("adjustment.reasonPlaceholder")}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
    </View>
  );
}
