import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { getBusinessDate } from "@/core/common/time";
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
import { useBusinessDate, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime, formatDateTime } from "@/presentation/shared/lib/format-time";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { DefersLiveUpdatesContext } from "@/presentation/sync/context/defers-live-updates-context";
import { useLiveDocument } from "@/presentation/sync/hooks/use-live-query";
import { blockRepeatedTap } from "@/presentation/theme/components/tap-shield";
import { useValueAfterFrame } from "@/presentation/theme/hooks/use-value-after-frame";
import { TabFooter } from "./tab-footer";
import { TabHero } from "./tab-hero";
import { TabLayout } from "./tab-layout";
import { TabOrder } from "./tab-order";
import { TabTotals } from "./tab-totals";

type OpenSheet = { kind: "bill" | "split" } | { kind: "payment"; splitIndex: number | null };

function useTabSubtitle({ id, covers, waiterName, openedAt }: Tab): string {
  const { t } = useTranslation("floor");
  const restaurant = useRestaurant();
  const businessDate = useBusinessDate();
  const phone = useLiveDocument(tabContactCollection, id).document?.phone;
  return useMemo(() => {
    const isFromToday = businessDate === getBusinessDate(openedAt, restaurant);
    const formatOpenedAt = isFromToday ? formatClockTime : formatDateTime;
    return [
      covers > 0 && t("covers.count", { count: covers }),
      phone,
      waiterName,
      formatOpenedAt(openedAt, restaurant.timezone),
    ]
      .filter(Boolean)
      .join(" · ");
  }, [businessDate, covers, openedAt, phone, restaurant, t, waiterName]);
}

const TabAccount = memo(function TabAccount({ tab }: { tab: Tab }): ReactElement {
  return (
    <DefersLiveUpdatesContext value>
      <TabTotals tab={tab} />
      <PaymentList tab={tab} />
      <RefundList tab={tab} />
    </DefersLiveUpdatesContext>
  );
});

export function TabDetails({ tab }: { tab: Tab }): ReactElement {
  const showsParts = tab.state === "open" && tab.balance > 0 && tab.split !== null;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [changeAmount, setChangeAmount] = useState(0);
  // The summary and the footer confirm a payment, so they render before the lists.
  const deferredTab = useValueAfterFrame(tab);
  const headerActions = useMemo(() => <TabActionsButton tab={deferredTab} />, [deferredTab]);
  const scrollRef = useRef<ScrollView>(null);
  // The tap that opened the tab can leave a payment button under the finger.
  useLayoutEffect(() => blockRepeatedTap(), []);

  const closeSheet = (): void => setSheet(null);
  const scrollToSummary = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });
  const openPaymentSheet = (splitIndex: number | null): void => {
    setChangeAmount(0);
    setSheet({ kind: "payment", splitIndex });
  };
  const handleSplitSaved = (): void => {
    closeSheet();
    scrollToSummary();
  };
  const handlePaid = (change: number): void => {
    blockRepeatedTap();
    closeSheet();
    setChangeAmount(change);
    playHaptic();
    // A split keeps its scroll position, where the next part is.
    if (!tab.split) scrollToSummary();
  };

  return (
    <Screen
      layout="fill"
      title={formatTabTitle(tab.type, tab.label)}
      subtitle={useTabSubtitle(tab)}
      headerActions={headerActions}
    >
      <TabLayout
        scrollRef={scrollRef}
        summary={
          <>
            <TabHero tab={tab} />
            {showsParts && (
              <SplitParts tab={tab} onPaid={() => handlePaid(0)} onOpenPayment={openPaymentSheet} />
            )}
          </>
        }
        order={<TabOrder tab={deferredTab} />}
        totals={<TabAccount tab={deferredTab} />}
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
      {sheet?.kind === "bill" && <BillSheet tab={tab} onClose={closeSheet} />}
      {sheet?.kind === "split" && tab.state === "open" && (
        <SplitSheet tab={tab} onSaved={handleSplitSaved} onClose={closeSheet} />
      )}
      {sheet?.kind === "payment" && (
        <PaymentSheet tab={tab} splitIndex={sheet.splitIndex} onPaid={handlePaid} onClose={closeSheet} />
      )}
    </Screen>
  );
}
