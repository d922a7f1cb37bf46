import type { ReactElement } from "react";
import type { Tab } from "@/core/orders/models/tab.model";

export function TabActionsButton(_props: { tab: Tab }): ReactElement | null {
  return null;
}
