import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StaffMethod } from "@/core/payments/models/payment.model";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { Chip } from "@/presentation/theme/components/chip";
import { Field, type FieldProps } from "@/presentation/theme/components/field";
import { tw } from "@/presentation/theme/lib/tw";
import { listStaffMethods, METHOD_ICONS } from "../lib/payment-methods";

interface MethodPickerProps extends Omit<FieldProps, "hint"> {
  value: StaffMethod;
  onChange: (method: StaffMethod) => void;
}

export function MethodPicker({ value, onChange, ...field }: MethodPickerProps): ReactElement {
  const { t } = useTranslation("payments");
  const methods = listStaffMethods(useRestaurant().currency);
  const isUpiDisabled = !useIsOnline() && methods.includes("upi");
  return (
    <Field {...field} hint={isUpiDisabled ? t("upi.offline") : undefined}>
      <View role="radiogroup" aria-label={field.label} style={tw`flex-row flex-wrap gap-2`}>
        {methods.map((method) => (
          <Chip
            key={method}
            icon={METHOD_ICONS[method]}
            label={t(`methods.${method}`)}
            isSelected={method === value}
            disabled={method === "upi" && isUpiDisabled}
            onPress={() => onChange(method)}
            style={tw`min-h-12 grow`}
          />
        ))}
      </View>
    </Field>
  );
}
