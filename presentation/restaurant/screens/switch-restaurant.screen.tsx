import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadingScreen } from "@/presentation/auth/screens/loading.screen";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { useAccount } from "@/presentation/sync/context/session-context";
import { RestaurantPicker } from "../components/restaurant-picker";
import { useLeaveOnRestaurantChange } from "../hooks/use-leave-on-restaurant-change";

export function SwitchRestaurantScreen(): ReactElement {
  const { t } = useTranslation("restaurant");
  const account = useAccount();
  useLeaveOnRestaurantChange();
  if (!account) return <LoadingScreen status="loading" />;
  return (
    <Screen
      title={t("switcher.title")}
      subtitle={t("switcher.message")}
      footer={
        <OnlineButton
          size="large"
          icon="add"
          label={t("switcher.add")}
          onPress={() => router.navigate("/new-restaurant")}
        />
      }
    >
      <RestaurantPicker account={account} />
    </Screen>
  );
}
