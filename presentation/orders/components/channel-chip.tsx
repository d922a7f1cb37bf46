import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ORDER_CHANNELS, type OrderChannel } from "@/core/orders/rules/order-channel";
import { Chip } from "@/presentation/theme/components/chip";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import { tw } from "@/presentation/theme/lib/tw";

interface ChannelChipProps {
  channel: OrderChannel | null;
  onChange: (channel: OrderChannel | null) => void;
}

export function ChannelChip({ channel, onChange }: ChannelChipProps): ReactElement {
  const { t } = useTranslation("orders");
  const [isOpen, setIsOpen] = useState(false);
  const options = [null, ...ORDER_CHANNELS].map((value) => ({
    value,
    label: t(`channels.${value ?? "all"}`),
  }));
  return (
    <>
      <Chip
        icon={channel ? "funnel" : "funnel-outline"}
        label={channel ? t(`channels.${channel}`) : t("inbox.source")}
        onPress={() => setIsOpen(true)}
        style={[tw`max-w-1/2`, channel && tw`border-primary bg-surface`]}
      />
      {isOpen && (
        <OptionSheet
          title={t("inbox.source")}
          options={options}
          selectedValue={channel}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
