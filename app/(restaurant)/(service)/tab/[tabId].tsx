import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TabScreen } from "@/presentation/tab/screens/tab.screen";

export default function TabRoute(): ReactElement {
  const { tabId } = useLocalSearchParams<{ tabId: string }>();
  return <TabScreen tabId={tabId} />;
}
