import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIDE_RAIL_WIDTH } from "@/constants/theme";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon } from "@/presentation/theme/components/icon";
import { Touchable } from "@/presentation/theme/components/touchable";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { tw } from "@/presentation/theme/lib/tw";
import { getVisibleTabRoutes } from "../lib/tab-routes";

type TabBarProps = Pick<BottomTabBarProps, "state" | "navigation">;

/** A bottom bar on phones and a side rail on tablets. A role with one screen gets the whole display. */
export function TabBar({ state, navigation }: TabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const routes = getVisibleTabRoutes(useActor().role, isTablet);
  if (routes.length < 2) return null;

  const focusedName = state.routes[state.index]?.name;
  const selectedName = routes.some(({ name }) => name === focusedName) ? focusedName : "more";
  const tabs = routes.map(({ name, icon, activeIcon }) => {
    const isSelected = name === selectedName;
    const color = isSelected ? "default" : "muted";
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[tw`min-h-16 items-center justify-center gap-0.5`, !isTablet && tw`flex-1`]}
      >
        <View
          style={[
            tw`h-8 w-14 items-center justify-center rounded-full`,
            isSelected ? tw`bg-surface` : tw`bg-canvas`,
          ]}
        >
          <Icon name={isSelected ? activeIcon : icon} size={22} color={color} />
        </View>
        <AppText
          variant="small"
          weight={isSelected ? "bold" : "medium"}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`navigation.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  if (!isTablet) {
    return (
      <View
        role="tablist"
        style={[tw`flex-row border-t border-outline bg-canvas`, { paddingBottom: insets.bottom }]}
      >
        {tabs}
      </View>
    );
  }
  const railStyle = {
    width: SIDE_RAIL_WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
  };
  return (
    <View style={[tw`border-r border-outline bg-canvas`, railStyle]}>
      <ScrollView role="tablist" contentContainerStyle={tw`gap-2 py-4`}>
        {tabs}
      </ScrollView>
    </View>
  );
}
