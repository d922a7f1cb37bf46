import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIMITS } from "@/core/common/limits";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { blockRepeatedTap } from "@/presentation/theme/components/tap-shield";
import { tw } from "@/presentation/theme/lib/tw";
import { formatLineList } from "../lib/line-text";

/** Names the food that is ready and marks all of it served in one tap. */
export function ServeReadyBar({ readyLines }: { readyLines: readonly OrderLine[] }): ReactElement {
  const { t } = useTranslation("orders");
  const advanceLines = useEnqueueCommand(advanceLinesCommand);
  const lineIds = readyLines.slice(0, LIMITS.linesPerTab).map(({ id }) => id);
  const serveLines = (): void => {
    // Serving reorders the inbox.
    blockRepeatedTap();
    void advanceLines({ lineIds, status: "served" });
  };
  return (
    <View style={tw`flex-row flex-wrap items-center gap-2 rounded-2xl bg-success-fill p-3`}>
      <View style={tw`min-w-32 flex-1`}>
        <AppText weight="bold" color="success">
          {t("lines.readyCount", { count: sumBy(readyLines, ({ qty }) => qty) })}
        </AppText>
        <AppText variant="secondary" numberOfLines={3}>
          {formatLineList(readyLines)}
        </AppText>
      </View>
      <Button label={t("lines.markAs.served")} onPress={serveLines} />
    </View>
  );
}
