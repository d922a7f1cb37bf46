import { useState, type ReactElement } from "react";
import type { Tab } from "@/core/orders/models/tab.model";
import { TabActionsButton } from "@/presentation/orders/components/tab-actions-button";
import { PaymentSheet } from "@/presentation/payments/components/payment-sheet";
import { Screen } from "@/presentation/shared/components/screen";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { TabFooter } from "./tab-footer";
import { TabHero } from "./tab-hero";
import { TabLayout } from "./tab-layout";
import { TabOrder } from "./tab-order";
import { TabTotals } from "./tab-totals";

export function TabDetails({ tab }: { tab: Tab }): ReactElement {
  const [isPaying, setIsPaying] = useState(false);
  return (
    <Screen
      layout="fill"
      title={formatTabTitle(tab.type, tab.label)}
      headerActions={<TabActionsButton tab={tab} />}
    >
      <TabLayout
        summary={<TabHero tab={tab} />}
        order={<TabOrder tab={tab} />}
        totals={<TabTotals tab={tab} />}
        footer={<TabFooter tab={tab} onPay={() => setIsPaying(true)} />}
      />
      {isPaying && <PaymentSheet tabId={tab.id} amountDue={tab.balance} onClose={() => setIsPaying(false)} />}
    </Screen>
  );
}
