import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteDishesCommand } from "@/core/menu/commands/delete-dishes.command";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { ConfirmSheet } from "@/presentation/shared/components/confirm-sheet";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { IconButton } from "@/presentation/theme/components/button";

export function DishActions({ item, onDeleted }: { item: MenuItem; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation("menu");
  const client = useRestaurantClient();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleteDish = async (): Promise<void> => {
    await client.executeCommand(deleteDishesCommand, { itemIds: [item.id] });
    onDeleted();
  };
  return (
    <>
      <IconButton
        icon="copy-outline"
        label={t("dish.duplicate")}
        onPress={() => router.replace({ pathname: "/menu/new-dish", params: { sourceItemId: item.id } })}
      />
      <IconButton
        icon="trash-outline"
        variant="destructive"
        label={t("dish.delete")}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={t("deleteTitle", { name: item.name })}
          message={t("dish.deleteMessage")}
          confirmLabel={t("dish.delete")}
          onConfirm={deleteDish}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
