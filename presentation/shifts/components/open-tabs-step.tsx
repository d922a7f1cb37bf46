import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import { Screen } from "@/presentation/shared/components/screen";
import { useFormatMoney, usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { CardList } from "@/presentation/theme/components/card-list";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Notice } from "@/presentation/theme/components/notice";
import { tw } from "@/presentation/theme/lib/tw";

/** Lists the tabs that block the close. */
export function OpenTabsStep({
  tabs,
  onForceClose,
}: {
  tabs: Tab[];
  onForceClose: () => void;
}): ReactElement {
  const { t } = useTranslation("shifts");
  const formatMoney = useFormatMoney();
  const canForceClose = usePermission("shifts.forceClose");
  const renderTab = (tab: Tab): ReactElement => (
    <ListGroup>
      <ListRow
        icon="receipt-outline"
        title={formatTabTitle(tab.type, tab.label)}
        subtitle={`${t("close.due", { amount: formatMoney(tab.balance) })} · ${tab.waiterName}`}
        onPress={() => router.navigate(`/tab/${tab.id}`)}
      />
    </ListGroup>
  );
  const header = (
    <View style={tw`pb-4`}>
      <Notice tone="warning" message={t("close.openTabs", { count: tabs.length })} />
    </View>
  );
  const footer = canForceClose ? (
    <Button size="large" variant="destructive" label={t("close.force")} onPress={onForceClose} />
  ) : (
    <>
      <AppText variant="secondary" color="muted" style={tw`text-center`}>
        {t("close.ownerOnly")}
      </AppText>
      <Button disabled size="large" label={t("commands.closeShift")} />
    </>
  );
  return (
    <Screen layout="list" title={t("commands.closeShift")} footer={footer}>
      <CardList items={sortBy(tabs, ["openedAt"])} renderItem={renderTab} header={header} />
    </Screen>
  );
}
