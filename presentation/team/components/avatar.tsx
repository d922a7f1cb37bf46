import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/theme/components/app-text";
import { tw } from "@/presentation/theme/lib/tw";

const SIZES = {
  medium: { classes: "h-11 w-11", variant: "body" },
  large: { classes: "h-20 w-20", variant: "display" },
} as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  isHighlighted?: boolean;
}

/** Decorative. The name must be shown beside it. */
export function Avatar({ name, size = "medium", isHighlighted }: AvatarProps): ReactElement {
  const { classes, variant } = SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full ${classes}`,
        isHighlighted ? tw`bg-primary` : tw`bg-surface`,
      ]}
    >
      <AppText
        variant={variant}
        weight="medium"
        color={isHighlighted ? "inverse" : "default"}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
