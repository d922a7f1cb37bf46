import type { Tab } from "@/core/orders/models/tab.model";

export interface TabSheetProps {
  tab: Tab;
  onClose: () => void;
}
