import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { COLORS } from "@/constants/theme";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { tw } from "@/presentation/theme/lib/tw";
import { FirstTabRedirect } from "../components/first-tab-redirect";
import { ScreenContainer } from "../components/screen-container";
import { TabBar } from "../components/tab-bar";
import { getAllowedTabRoutes } from "../lib/tab-routes";

export function TabsLayout(): ReactElement {
  const allowedRoutes = getAllowedTabRoutes(useActor().role);
  const isTablet = useIsTablet();
  return (
    <Tabs
      initialRouteName={allowedRoutes[0]?.name}
      backBehavior="initialRoute"
      // A change of `tabBarPosition` reinserts the screens' view, which resets every scroll offset.
      tabBar={() => null}
      layout={({ state, navigation, children }) => (
        <View style={[tw`flex-1`, isTablet && tw`flex-row`]}>
          {isTablet && <TabBar state={state} navigation={navigation} />}
          {children}
          {!isTablet && <TabBar state={state} navigation={navigation} />}
        </View>
      )}
      screenLayout={({ route, children }) => (
        <ScreenContainer>
          {allowedRoutes.some(({ name }) => name === route.name) ? children : <FirstTabRedirect />}
        </ScreenContainer>
      )}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: COLORS.canvas } }}
    />
  );
}
