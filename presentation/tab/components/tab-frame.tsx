import { createContext, memo, use, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { getBusinessDate } from "@/core/common/time";
import { tabContactCollection, type Tab } from "@/core/orders/models/tab.model";
import { TabActionsButton } from "@/presentation/orders/components/tab-actions-button";
import { PaymentList } from "@/presentation/payments/components/payment-list";
import { RefundList } from "@/presentation/payments/components/refund-list";
import { Screen } from "@/presentation/shared/components/screen";
import { useBusinessDate, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatClockTime, formatDateTime } from "@/presentation/shared/lib/format-time";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import { DefersLiveUpdatesContext } from "@/presentation/sync/context/defers-live-updates-context";
import { useLiveDocument } from "@/presentation/sync/hooks/use-live-query";
import { TabLayout } from "./tab-layout";
import { TabOrder } from "./tab-order";
import { TabTotals } from "./tab-totals";

interface LiveSections {
  summary: ReactNode;
  footer: ReactNode;
}

/** The sections of a `TabFrame` that can render without it. */
export const LiveSectionsContext = createContext<LiveSections>({ summary: null, footer: null });

function LiveSection({ name }: { name: keyof LiveSections }): ReactNode {
  return use(LiveSectionsContext)[name];
}

function useTabSubtitle(tab: Tab): string {
  const { t } = useTranslation("floor");
  const restaurant = useRestaurant();
  const isFromToday = useBusinessDate() === getBusinessDate(tab.openedAt, restaurant);
  const formatOpenedAt = isFromToday ? formatClockTime : formatDateTime;
  const { document: contact } = useLiveDocument(tabContactCollection, tab.id);
  return [
    tab.covers > 0 && t("covers.count", { count: tab.covers }),
    contact?.phone,
    formatOpenedAt(tab.openedAt, restaurant.timezone),
    // Last, because the header truncates the end of a long subtitle.
    tab.waiterName,
  ]
    .filter(Boolean)
    .join(" · ");
}

interface TabFrameProps {
  tab: Tab;
  scrollRef: Ref<ScrollView>;
}

/** The header, dishes and totals of a tab, around the sections in `LiveSectionsContext`. */
export const TabFrame = memo(function TabFrame({ tab, scrollRef }: TabFrameProps): ReactElement {
  return (
    <Screen
      layout="fill"
      title={formatTabTitle(tab.type, tab.label)}
      subtitle={useTabSubtitle(tab)}
      headerActions={<TabActionsButton tab={tab} />}
    >
      <TabLayout
        scrollRef={scrollRef}
        summary={<LiveSection name="summary" />}
        order={<TabOrder tab={tab} />}
        totals={
          <DefersLiveUpdatesContext value>
            <TabTotals tab={tab} />
            <PaymentList tab={tab} />
            <RefundList tab={tab} />
          </DefersLiveUpdatesContext>
        }
        footer={<LiveSection name="footer" />}
      />
    </Screen>
  );
});
