import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PLATFORM_IDS } from "@/core/delivery/models/delivery-link.model";
import { deliveryLinksQuery } from "@/core/delivery/queries/delivery.queries";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { Screen } from "@/presentation/shared/components/screen";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { Notice } from "@/presentation/theme/components/notice";
import { useIsTablet } from "@/presentation/theme/hooks/use-is-tablet";
import { tw } from "@/presentation/theme/lib/tw";
import { LinkedItems } from "../components/linked-items";
import { PlatformCard } from "../components/platform-card";
import { RecentOrders } from "../components/recent-orders";
import { UnknownItems } from "../components/unknown-items";

function DeliveryContent(): ReactElement {
  const { t } = useTranslation("delivery");
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const { documents: links, status } = useLiveQuery(deliveryLinksQuery);
  if (status !== "ready") return <QueryFallback status={status} />;
  return (
    <>
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={t("offline")} />}
      <UnknownItems />
      <View style={[tw`gap-4`, isTablet && tw`flex-row`]}>
        {PLATFORM_IDS.map((platform) => (
          <View key={platform} style={isTablet && tw`flex-1`}>
            <PlatformCard platform={platform} link={links.find(({ id }) => id === platform)} />
          </View>
        ))}
      </View>
      {links.length > 0 && <LinkedItems links={links} />}
      <RecentOrders />
    </>
  );
}

export function DeliveryScreen(): ReactElement {
  const { t } = useTranslation("delivery");
  return (
    <Screen title={t("title")} subtitle={t("subtitle")}>
      <DeliveryContent />
    </Screen>
  );
}
