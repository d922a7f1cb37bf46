import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { unlinkItemCommand } from "@/core/delivery/commands/unlink-item.command";
import type { DeliveryLink } from "@/core/delivery/models/delivery-link.model";
import { writeDishCodesCsv } from "@/core/delivery/rules/write-dish-codes-csv";
import { shareFile } from "@/helpers/adapters/share/share-file";
import { useMenu } from "@/presentation/menu/hooks/use-menu";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { IconButton } from "@/presentation/theme/components/button";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";

const COLLAPSED_ROW_COUNT = 5;

export function LinkedItems({ links }: { links: DeliveryLink[] }): ReactElement {
  const { t } = useTranslation("delivery");
  const menu = useMenu();
  const isOnline = useIsOnline();
  const unlinkItem = useEnqueueCommand(unlinkItemCommand);
  const [isExpanded, setIsExpanded] = useState(false);
  const dishNames = new Map(menu.items.map(({ id, name }) => [id, name]));
  const rows = sortBy(
    links.flatMap((link) =>
      link.itemLinks.map(({ name, itemId }) => ({ link, name, dish: dishNames.get(itemId) })),
    ),
    ["name"],
  );
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  const shareDishCodes = (): Promise<void> =>
    shareFile({
      name: "dish-codes.csv",
      mimeType: "text/csv",
      content: writeDishCodesCsv(menu),
      encoding: "utf8",
    }).catch(showErrorToast);

  return (
    <Section title={t("items.linkedTitle")}>
      <ListGroup>
        {visibleRows.map(({ link, name, dish }) => (
          <ListRow
            key={`${link.id}/${name}`}
            title={name}
            subtitle={
              dish
                ? t("items.linkedDetail", { platform: link.name, dish })
                : t("items.deletedDetail", { platform: link.name })
            }
            trailing={
              <IconButton
                icon="close"
                label={t("items.unlink", { name })}
                disabled={!isOnline}
                onPress={() => unlinkItem({ platform: link.id, name })}
              />
            }
          />
        ))}
        {visibleRows.length < rows.length && (
          <ListRow title={t("items.showAll", { count: rows.length })} onPress={() => setIsExpanded(true)} />
        )}
        <ListRow
          icon="share-outline"
          title={t("items.shareCodes")}
          subtitle={t("items.shareCodesHint")}
          onPress={shareDishCodes}
        />
      </ListGroup>
    </Section>
  );
}
