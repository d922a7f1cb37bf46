import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tab } from "@/core/orders/models/tab.model";
import { TabLines } from "@/presentation/orders/components/tab-lines";
import { ReturnedLineNotices } from "@/presentation/pos/components/returned-line-notices";
import { getTabTarget, usePosStore } from "@/presentation/pos/store/pos.store";
import { DefersLiveUpdatesContext } from "@/presentation/sync/context/defers-live-updates-context";
import { Chip } from "@/presentation/theme/components/chip";
import { Section } from "@/presentation/theme/components/section";
import { useCanEditTab } from "../hooks/use-can-edit-tab";

export function TabOrder({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation("payments");
  const posStore = usePosStore();
  const canEdit = useCanEditTab(tab);
  const openPos = (): void => {
    posStore.setState({ target: getTabTarget(tab) });
    router.dismissTo("/pos");
  };
  const canAddDishes = canEdit && tab.state === "open" && tab.type !== "delivery";
  return (
    <Section
      title={t("tab.dishes")}
      action={canAddDishes && <Chip icon="add" label={t("tab.addDishes")} onPress={openPos} />}
    >
      <ReturnedLineNotices tabId={tab.id} />
      <DefersLiveUpdatesContext value>
        <TabLines tab={tab} />
      </DefersLiveUpdatesContext>
    </Section>
  );
}
