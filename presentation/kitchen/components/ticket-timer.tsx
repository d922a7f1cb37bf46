import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HOUR_MS, SECOND_MS } from "@/core/common/time";
import { getTicketUrgency, type TicketUrgency } from "@/core/kitchen/rules/display-tickets";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { formatDuration } from "@/presentation/shared/lib/format-time";
import { AppText } from "@/presentation/theme/components/app-text";
import type { ContentColor } from "@/presentation/theme/lib/content-color";
import { tw } from "@/presentation/theme/lib/tw";

/** Solid fills, because the pale status tones cannot be told apart from two metres. */
const URGENCY_APPEARANCE: Record<TicketUrgency, { classes: string; color: ContentColor }> = {
  onTime: { classes: "bg-canvas", color: "default" },
  slow: { classes: "bg-caution", color: "default" },
  late: { classes: "bg-danger", color: "inverse" },
};

/** `7:05` during the first hour, then `1 h 5 min`. */
function formatAge(ageSeconds: number): string {
  if (ageSeconds * SECOND_MS >= HOUR_MS) return formatDuration(ageSeconds * SECOND_MS);
  return `${Math.floor(ageSeconds / 60)}:${String(ageSeconds % 60).padStart(2, "0")}`;
}

interface TicketTimerProps {
  firedAt: number;
  isCooking: boolean;
}

/** The only part of a card that renders on a clock tick. */
export const TicketTimer = memo(function TicketTimer({ firedAt, isCooking }: TicketTimerProps): ReactElement {
  const { t } = useTranslation("kitchen");
  const ageSeconds = useClockValue((now) => Math.max(0, Math.floor((now - firedAt) / SECOND_MS)));
  const urgency = isCooking ? getTicketUrgency(ageSeconds * SECOND_MS) : "onTime";
  const { classes, color } = URGENCY_APPEARANCE[urgency];
  return (
    <View role="timer" style={tw`min-h-14 min-w-22 items-center justify-center rounded-2xl px-2 ${classes}`}>
      <AppText variant={ageSeconds * SECOND_MS < HOUR_MS ? "title" : "body"} weight="bold" color={color}>
        {formatAge(ageSeconds)}
      </AppText>
      {urgency !== "onTime" && (
        <AppText variant="small" weight="bold" color={color} style={tw`-mt-1`}>
          {t(`urgency.${urgency}`)}
        </AppText>
      )}
    </View>
  );
});
