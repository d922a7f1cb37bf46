import { debounce, sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/constants/theme";
import { LIMITS } from "@/core/common/limits";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { formatLineList } from "../lib/line-text";

// Serving reorders the inbox, so the second tap of a double tap would land on another order's button.
const runUnlessDoubleTap = debounce((action: () => void) => action(), DOUBLE_TAP_INTERVAL_MS, {
  edges: ["leading"],
});

/** Names the food that is ready and marks all of it served in one tap. */
export function ServeReadyBar({ readyLines }: { readyLines: readonly OrderLine[] }): ReactElement {
  const { t } = useTranslation("orders");
  const advanceLines = useEnqueueCommand(advanceLinesCommand);
  const lineIds = readyLines.slice(0, LIMITS.linesPerTab).map(({ id }) => id);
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
      <Button
        label={t("lines.markAs.served")}
        onPress={() => runUnlessDoubleTap(() => advanceLines({ lineIds, status: "served" }))}
      />
    </View>
  );
}
