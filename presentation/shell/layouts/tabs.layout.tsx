import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { COLORS } from "@/constants/theme";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { FirstTabRedirect } from "../components/first-tab-redirect";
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
      screenLayout={({ route, children }) =>
        allowedRoutes.some(({ name }) => name === route.name) ? children : <FirstTabRedirect />
      }
      screenOptions={({ navigation }) => ({
        headerShown: false,
        tabBarPosition,
        // A transparent scene keeps its layout but is not painted.
        sceneStyle: { backgroundColor: COLORS.canvas, opacity: navigation.isFocused() ? 1 : 0 },
      })}
    />
  );
}
