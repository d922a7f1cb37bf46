import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Icon } from "@/presentation/theme/components/icon";
import { tw } from "@/presentation/theme/lib/tw";
import { Avatar } from "./avatar";

interface ProfileCardProps {
  name: string;
  caption: string | undefined;
  /** Marks the user, or the restaurant that they are in. */
  isHighlighted?: boolean;
  /** Shown beneath the caption. */
  badge?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A person or a restaurant, with their initials. */
export function ProfileCard({
  name,
  caption,
  isHighlighted,
  badge,
  trailing,
  onPress,
}: ProfileCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={tw`flex-row items-center py-3`}>
      <Avatar name={name} isHighlighted={isHighlighted} />
      <View style={tw`flex-1`}>
        <AppText weight="medium" numberOfLines={2}>
          {name}
        </AppText>
        {caption ? (
          <AppText variant="secondary" color="muted" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
        {badge ? <View style={tw`pt-1.5`}>{badge}</View> : null}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" color="subtle" />}
    </Card>
  );
}
