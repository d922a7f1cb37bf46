import { pick } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { formatLineModifiers } from "@/presentation/orders/lib/line-text";
import { AppText } from "@/presentation/theme/components/app-text";
import { Icon } from "@/presentation/theme/components/icon";
import { Touchable } from "@/presentation/theme/components/touchable";
import type { ContentColor } from "@/presentation/theme/lib/content-color";
import { tw } from "@/presentation/theme/lib/tw";

const SHOWN_FIELDS = ["id", "qty", "nameSnapshot", "modifiers", "note", "held", "voided", "reason"] as const;

interface TicketLineFields extends Pick<OrderLine, (typeof SHOWN_FIELDS)[number]> {
  isReady: boolean;
}

interface TicketLineProps extends TicketLineFields {
  onToggle: (lineId: string, event: GestureResponderEvent) => void;
}

/** A line takes only the fields that it shows, so starting its ticket does not render it. */
export function getTicketLineFields(line: OrderLine): TicketLineFields {
  return { ...pick(line, SHOWN_FIELDS), isReady: line.status === "ready" };
}

/** A line that must not be cooked now has one colour throughout. */
function getInactiveColor({ voided, held, isReady }: TicketLineFields): ContentColor | null {
  if (voided) return "danger";
  return held || isReady ? "muted" : null;
}

export const TicketLine = memo(function TicketLine({ onToggle, ...line }: TicketLineProps): ReactElement {
  const { t } = useTranslation("kitchen");
  const inactiveColor = getInactiveColor(line);
  const strikeStyle = line.voided && tw`line-through`;
  return (
    <View testID="ticket-line" style={[tw`flex-row gap-2 pl-4 pr-2`, line.voided && tw`bg-danger-fill`]}>
      <AppText
        variant="display"
        weight="bold"
        color={inactiveColor ?? "default"}
        style={[tw`min-w-10 pt-0.5`, strikeStyle]}
      >
        {line.qty}
      </AppText>
      <View style={tw`flex-1 items-start gap-0.5 py-2`}>
        <AppText variant="title" color={inactiveColor ?? "default"} style={[tw`max-w-full`, strikeStyle]}>
          {line.nameSnapshot}
        </AppText>
        {line.modifiers.length > 0 && (
          <AppText
            variant="heading"
            weight="bold"
            color={inactiveColor ?? "info"}
            style={[tw`max-w-full`, strikeStyle]}
          >
            {formatLineModifiers(line)}
          </AppText>
        )}
        {line.note !== "" && (
          <View
            style={[
              tw`max-w-full rounded-xl px-2 py-0.5`,
              inactiveColor ? tw`bg-neutral-fill` : tw`bg-warning-fill`,
            ]}
          >
            <AppText variant="heading" weight="bold" color={inactiveColor ?? "warning"} style={strikeStyle}>
              {line.note}
            </AppText>
          </View>
        )}
        {line.voided && (
          <AppText weight="bold" color="danger" style={tw`max-w-full`}>
            {t("ticket.voidReason", { reason: line.reason })}
          </AppText>
        )}
      </View>
      {!line.voided && !line.held && (
        <Touchable
          role="checkbox"
          aria-checked={line.isReady}
          aria-label={t("ticket.lineReady", { name: line.nameSnapshot })}
          onPress={(event) => onToggle(line.id, event)}
          style={tw`min-h-12 w-12 items-center pt-2`}
        >
          <Icon
            name={line.isReady ? "checkmark-circle" : "ellipse-outline"}
            size={32}
            color={line.isReady ? "success" : "muted"}
          />
        </Touchable>
      )}
    </View>
  );
});
