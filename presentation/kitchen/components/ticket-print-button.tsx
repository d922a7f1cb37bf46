import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { GestureResponderEvent } from "react-native";
import type { PrintState } from "@/presentation/printing/hooks/use-print-state";
import { Button, IconButton } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";

interface TicketPrintButtonProps {
  printState: PrintState;
  onPress: (event: GestureResponderEvent) => void;
}

export const TicketPrintButton = memo(function TicketPrintButton({
  printState,
  onPress,
}: TicketPrintButtonProps): ReactElement {
  const { t } = useTranslation("kitchen");
  const label = t(`print.actions.${printState}`);
  if (printState === "failed")
    return (
      <Button variant="destructive" icon="print-outline" label={label} onPress={onPress} style={tw`w-full`} />
    );
  return (
    <IconButton
      variant="outline"
      icon={printState === "printed" ? "print" : "print-outline"}
      label={label}
      disabled={printState === "printing"}
      onPress={onPress}
      style={tw`h-14 w-14`}
    />
  );
});
