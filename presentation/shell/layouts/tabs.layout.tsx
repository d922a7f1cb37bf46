import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { COLORS } from "@/constants/theme";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { FirstTabRedirect } from "../components/first-tab-redirect";
import { ScreenContainer } from "../components/screen-container";
import { TabBar } from "../components/tab-bar";
import { getAllowedTabRoutes } from "../lib/tab-routes";

export function TabsLayout(): ReactElement {
  const allowedRoutes = getAllowedTabRoutes(useActor().role);
  const tabBarPosition = useIsTablet() ? "left" : "bottom";
  return (
    <Tabs
      initialRouteName={allowedRoutes[0]?.name}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <ScreenContainer>
          {allowedRoutes.some(({ name }) => name === route.name) ? children : <FirstTabRedirect />}
        </ScreenContainer>
      )}
      screenOptions={{ headerShown: false, tabBarPosition, sceneStyle: { backgroundColor: COLORS.canvas } }}
    />
  );
}
