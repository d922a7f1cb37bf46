import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PermissionGuard } from "@/presentation/shell/components/permission-guard";
import { TabScreen } from "@/presentation/tab/screens/tab.screen";

export default function TabRoute(): ReactElement {
  const { tabId } = useLocalSearchParams<{ tabId: string }>();
  return (
    <PermissionGuard permission="orders.take">
      <TabScreen tabId={tabId} />
    </PermissionGuard>
  );
}
