import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon } from "@/presentation/theme/components/icon";
import { tw } from "@/presentation/theme/lib/tw";

function PulsingMicrophone(): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => scale.set(withRepeat(withTiming(0.8, { duration: 800 }), -1, true)), [scale]);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={tw`h-28 w-28 items-center justify-center`}>
      <Animated.View style={[tw`absolute inset-0 rounded-full bg-outline`, haloStyle]} />
      <View style={tw`h-20 w-20 items-center justify-center rounded-full bg-primary`}>
        <Icon name="mic" size={36} color="inverse" />
      </View>
    </View>
  );
}

export function ListeningView({ transcript }: { transcript: string }): ReactElement {
  const { t } = useTranslation("voice");
  return (
    <View style={tw`min-h-56 items-center gap-4 py-2`}>
      <PulsingMicrophone />
      {transcript === "" ? (
        <AppText color="muted" style={tw`text-center`}>
          {t("listening.example")}
        </AppText>
      ) : (
        <AppText variant="heading" style={tw`text-center`}>
          {transcript}
        </AppText>
      )}
    </View>
  );
}
