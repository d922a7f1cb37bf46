import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { movePromoCommand } from "@/core/offers/commands/move-promo.command";
import type { Promo } from "@/core/offers/models/promo.model";
import { promosQuery } from "@/core/offers/queries/offer.queries";
import { isPromoActive } from "@/core/offers/rules/promos";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { StoredImageView } from "@/presentation/shared/components/stored-image-view";
import { useBusinessDate } from "@/presentation/shared/hooks/use-restaurant";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useLiveQuery } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconButton } from "@/presentation/theme/components/button";
import { Card } from "@/presentation/theme/components/card";
import { CardList } from "@/presentation/theme/components/card-list";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { StatusPill } from "@/presentation/theme/components/status-pill";
import { tw } from "@/presentation/theme/lib/tw";
import { formatDateRange } from "../lib/format-schedule";
import { PromoSheet } from "./promo-sheet";

function PromoStatusPill({ promo, today }: { promo: Promo; today: string }): ReactElement {
  const { t } = useTranslation("offers");
  if (isPromoActive(promo, today))
    return <StatusPill tone="success" icon="eye-outline" label={t("promos.active")} />;
  if (today < promo.from)
    return <StatusPill tone="info" icon="calendar-outline" label={t("promos.scheduled")} />;
  return <StatusPill tone="neutral" icon="eye-off-outline" label={t("promos.ended")} />;
}

export function PromoList(): ReactElement {
  const { t } = useTranslation("offers");
  const { documents: promos, status, pendingIds } = useLiveQuery(promosQuery);
  const today = useBusinessDate();
  const movePromo = useEnqueueCommand(movePromoCommand);
  const [editedPromo, setEditedPromo] = useState<Promo | null>(null);

  const renderPromo = (promo: Promo, index: number): ReactElement => {
    const { id, title, imageId } = promo;
    return (
      <Card testID="promo">
        {/* A pending promo's image may not be on the server yet. The key reloads it after the commit. */}
        <StoredImageView
          key={String(pendingIds.has(id))}
          imageId={imageId}
          label={title}
          contentFit="contain"
          style={tw`h-40 rounded-2xl`}
        />
        <View>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary" color="muted">
            {formatDateRange(promo)}
          </AppText>
        </View>
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <PromoStatusPill promo={promo} today={today} />
          </View>
          <IconButton
            icon="arrow-up"
            label={t("promos.moveUp", { title })}
            disabled={index === 0}
            onPress={() => movePromo({ id, toIndex: index - 1 })}
          />
          <IconButton
            icon="arrow-down"
            label={t("promos.moveDown", { title })}
            disabled={index === promos.length - 1}
            onPress={() => movePromo({ id, toIndex: index + 1 })}
          />
          <IconButton
            icon="create-outline"
            label={t("promos.editNamed", { title })}
            onPress={() => setEditedPromo(promo)}
          />
        </View>
      </Card>
    );
  };

  if (status !== "ready") return <QueryFallback status={status} rowCount={2} itemHeight={280} />;
  return (
    <>
      <CardList
        items={promos}
        renderItem={renderPromo}
        emptyState={
          <EmptyState
            icon="images-outline"
            title={t("promos.emptyTitle")}
            message={t("promos.emptyMessage")}
          />
        }
      />
      {editedPromo && <PromoSheet promo={editedPromo} onClose={() => setEditedPromo(null)} />}
    </>
  );
}
