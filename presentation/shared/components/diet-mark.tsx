import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import type { Tone } from "@/constants/theme";
import type { Diet } from "@/core/menu/models/menu-item.model";
import { Icon, type IconName } from "@/presentation/theme/components/icon";
import { tw } from "@/presentation/theme/lib/tw";

const MARKS: Record<Diet, { icon: IconName; tone: Tone }> = {
  veg: { icon: "ellipse", tone: "success" },
  nonVeg: { icon: "triangle", tone: "danger" },
  egg: { icon: "egg", tone: "warning" },
};

export const DietMark = memo(function DietMark({
  diet,
  style,
}: {
  diet: Diet;
  style?: ViewStyle;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = MARKS[diet];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`diet.${diet}`)}
      style={[tw`h-4 w-4 items-center justify-center rounded-sm border border-${tone}`, style]}
    >
      <Icon name={icon} size={10} color={tone} />
    </View>
  );
});
