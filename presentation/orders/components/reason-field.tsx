import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/presentation/theme/components/chip";
import { TextField } from "@/presentation/theme/components/text-field";
import { tw } from "@/presentation/theme/lib/tw";

interface ReasonFieldProps {
  /** Selects the common reasons that are offered as one-tap chips. */
  kind: "void" | "comp" | "discount";
  value: string;
  error: string | undefined;
  onChange: (reason: string) => void;
}

export function ReasonField({ kind, value, error, onChange }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation("orders");
  const commonReasons = Object.values(t(`${kind}.reasons`, { returnObjects: true }));
  return (
    <View style={tw`gap-2`}>
      <TextField
        label={t("adjustment.reason")}
        placeholder={t("adjustment.reasonPlaceholder")}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {commonReasons.map((reason) => (
          <Chip key={reason} label={reason} isSelected={reason === value} onPress={() => onChange(reason)} />
        ))}
      </View>
    </View>
  );
}
