import { groupBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { normalizeName } from "@/core/common/text";
import { linkItemCommand } from "@/core/delivery/commands/link-item.command";
import { unknownLinesQuery } from "@/core/delivery/queries/delivery.queries";
import { findSourcePlatform } from "@/core/delivery/rules/order-label";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { useMenu } from "@/presentation/menu/hooks/use-menu";
import { StatusBadge } from "@/presentation/shared/components/status-badge";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";

function LinkItemSheet({ line, onClose }: { line: OrderLine; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation("delivery");
  const { items, categories } = useMenu();
  const linkItem = useEnqueueCommand(linkItemCommand);
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const platform = findSourcePlatform(line.tabSource);
  if (!platform) return null;
  return (
    <OptionSheet
      title={t("items.chooseDish", { name: line.nameSnapshot })}
      options={items.map(({ id, name, categoryId }) => ({
        value: id,
        label: name,
        description: categoryNames.get(categoryId),
      }))}
      onSelect={(itemId) => linkItem({ platform, name: line.nameSnapshot, itemId })}
      onClose={onClose}
    />
  );
}

export function UnknownItems(): ReactElement | null {
  const { t } = useTranslation("delivery");
  const isOnline = useIsOnline();
  const lines = useDocuments(unknownLinesQuery);
  const [selectedLine, setSelectedLine] = useState<OrderLine | null>(null);
  if (lines.length === 0) return null;

  const linesByItem = groupBy(lines, (line) => `${line.tabSource}/${normalizeName(line.nameSnapshot)}`);
  return (
    <Section title={t("items.unknownTitle")} action={<StatusBadge status="needsReview" />}>
      <ListGroup>
        {Object.entries(linesByItem).map(
          ([key, [line, ...otherLines]]) =>
            line && (
              <ListRow
                key={key}
                title={line.nameSnapshot}
                subtitle={t("items.unknownDetail", {
                  platform: line.waiterName,
                  count: otherLines.length + 1,
                })}
                trailing={
                  <AppText variant="secondary" weight="bold" style={tw`underline`}>
                    {t("items.link")}
                  </AppText>
                }
                disabled={!isOnline}
                onPress={() => setSelectedLine(line)}
              />
            ),
        )}
      </ListGroup>
      {selectedLine && <LinkItemSheet line={selectedLine} onClose={() => setSelectedLine(null)} />}
    </Section>
  );
}
