import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { Button } from "@/presentation/theme/components/button";

/** Renders nothing for a dish that is out of stock, which only a restock can bring back. */
export function AvailabilityButton({
  item,
  onChanged,
}: {
  item: MenuItem;
  onChanged: () => void;
}): ReactElement | null {
  const { t } = useTranslation("pos");
  const setAvailability = useEnqueueCommand(setAvailabilityCommand);
  if (!usePermission(setAvailabilityCommand.permission) || item.isOutOfStock) return null;
  const toggleAvailability = async (): Promise<void> => {
    if (await setAvailability({ itemId: item.id, available: !item.available })) onChanged();
  };
  return item.available ? (
    <Button variant="outline" icon="ban-outline" label={t("dish.markSoldOut")} onPress={toggleAvailability} />
  ) : (
    <Button size="large" icon="checkmark" label={t("dish.markAvailable")} onPress={toggleAvailability} />
  );
}
