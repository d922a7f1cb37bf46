import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { tabContactCollection, type Tab } from "@/core/orders/models/tab.model";
import { playHaptic } from "@/helpers/adapters/haptics";
import { BillSheet } from "@/presentation/bill/components/bill-sheet";
import { TabActionsButton } from "@/presentation/orders/components/tab-actions-button";
import { PaymentList } from "@/presentation/payments/components/payment-list";
import { PaymentSheet } from "@/presentation/payments/components/payment-sheet";
import { RefundList } from "@/presentation/payments/components/refund-list";
import { SplitParts } from "@/presentation/payments/components/split-parts";
import { SplitSheet } from "@/presentation/payments/components/split-sheet";
import { Screen } from "@/presentation/shared/components/screen";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime, formatDateTime } from "@/presentation/shared/lib/format-time";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { useLiveDocument } from "@/presentation/sync/hooks/use-live-query";
import { tw } from "@/presentation/theme/lib/tw";
import { useTouchBlock } from "../hooks/use-touch-block";
import { TabFooter } from "./tab-footer";
import { TabHero } from "./tab-hero";
import { TabLayout } from "./tab-layout";
import { TabOrder } from "./tab-order";
import { TabTotals } from "./tab-totals";

type OpenSheet = { kind: "bill" | "split" } | { kind: "payment"; splitIndex: number | null };

function useTabSubtitle(tab: Tab): string {
  const { t } = useTranslation("floor");
  const { timezone } = useRestaurant();
  const { document: contact } = useLiveDocument(tabContactCollection, tab.id);
  return [
    tab.covers > 0 && t("covers.count", { count: tab.covers }),
    contact?.phone,
    tab.waiterName,
    tab.closedAt === null ? formatClockTime(tab.openedAt, timezone) : formatDateTime(tab.closedAt, timezone),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function TabDetails({ tab }: { tab: Tab }): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [changeAmount, setChangeAmount] = useState(0);
  const { isTouchBlocked, blockTouches } = useTouchBlock();

  const closeSheet = (): void => setSheet(null);
  const openPaymentSheet = (splitIndex: number | null): void => setSheet({ kind: "payment", splitIndex });
  const handleSaved = (): void => {
    blockTouches();
    closeSheet();
  };
  const handlePaid = (change: number): void => {
    playHaptic();
    setChangeAmount(change);
    handleSaved();
  };

  return (
    <Screen
      layout="fill"
      title={formatTabTitle(tab.type, tab.label)}
      subtitle={useTabSubtitle(tab)}
      headerActions={<TabActionsButton tab={tab} />}
    >
      <TabLayout
        summary={
          <>
            <TabHero tab={tab} />
            {tab.state === "open" && tab.balance > 0 && tab.split && (
              <SplitParts tab={tab} onPaid={() => handlePaid(0)} onOpenPayment={openPaymentSheet} />
            )}
          </>
        }
        order={<TabOrder tab={tab} />}
        totals={
          <>
            <TabTotals tab={tab} />
            <PaymentList tab={tab} />
            <RefundList tab={tab} />
          </>
        }
        footer={
          <TabFooter
            tab={tab}
            changeAmount={changeAmount}
            onOpenBill={() => setSheet({ kind: "bill" })}
            onOpenSplit={() => setSheet({ kind: "split" })}
            onOpenPayment={() => openPaymentSheet(null)}
          />
        }
      />
      {isTouchBlocked && <Pressable aria-hidden tabIndex={-1} style={tw`absolute inset-0`} />}
      {sheet?.kind === "bill" && <BillSheet tab={tab} onClose={closeSheet} />}
      {sheet?.kind === "split" && tab.state === "open" && (
        <SplitSheet tab={tab} onSaved={handleSaved} onClose={closeSheet} />
      )}
      {sheet?.kind === "payment" && (
        <PaymentSheet tab={tab} splitIndex={sheet.splitIndex} onPaid={handlePaid} onClose={closeSheet} />
      )}
    </Screen>
  );
}
