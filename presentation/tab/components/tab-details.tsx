import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import type { Tab } from "@/core/orders/models/tab.model";
import { playHaptic } from "@/helpers/adapters/haptics";
import { BillSheet } from "@/presentation/bill/components/bill-sheet";
import { PaymentSheet } from "@/presentation/payments/components/payment-sheet";
import { SplitParts } from "@/presentation/payments/components/split-parts";
import { SplitSheet } from "@/presentation/payments/components/split-sheet";
import { blockRepeatedTap } from "@/presentation/theme/components/tap-shield";
import { useValueAfterFrame } from "@/presentation/theme/hooks/use-value-after-frame";
import { TabFooter } from "./tab-footer";
import { LiveSectionsContext, TabFrame } from "./tab-frame";
import { TabHero } from "./tab-hero";

type OpenSheet = { kind: "bill" | "split" } | { kind: "payment"; splitIndex: number | null };

export function TabDetails({ tab }: { tab: Tab }): ReactElement {
  const showsParts = tab.state === "open" && tab.balance > 0 && tab.split !== null;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [changeAmount, setChangeAmount] = useState(0);
  // The summary and the footer confirm a payment, so they render before the rest.
  const deferredTab = useValueAfterFrame(tab);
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

  const summary = (
    <>
      <TabHero tab={tab} />
      {showsParts && <SplitParts tab={tab} onPaid={() => handlePaid(0)} onOpenPayment={openPaymentSheet} />}
    </>
  );
  const footer = (
    <TabFooter
      tab={tab}
      changeAmount={changeAmount}
      onOpenBill={() => setSheet({ kind: "bill" })}
      onOpenSplit={() => setSheet({ kind: "split" })}
      onOpenPayment={() => openPaymentSheet(null)}
    />
  );
  return (
    <LiveSectionsContext value={{ summary, footer }}>
      <TabFrame tab={deferredTab} scrollRef={scrollRef} />
      {sheet?.kind === "bill" && <BillSheet tab={tab} onClose={closeSheet} />}
      {sheet?.kind === "split" && tab.state === "open" && (
        <SplitSheet tab={tab} onSaved={handleSplitSaved} onClose={closeSheet} />
      )}
      {sheet?.kind === "payment" && (
        <PaymentSheet tab={tab} splitIndex={sheet.splitIndex} onPaid={handlePaid} onClose={closeSheet} />
      )}
    </LiveSectionsContext>
  );
}
