import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PairedPrinter } from "@/core/kitchen/models/printer.model";
import { PairPrinterSheet } from "@/presentation/printing/components/pair-printer-sheet";
import { printTestPage } from "@/presentation/printing/lib/print-test-page";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { SwitchRow } from "@/presentation/theme/components/switch-row";
import { tw } from "@/presentation/theme/lib/tw";
import { useSaveSetting } from "../hooks/use-save-setting";
import { useDeviceSettings } from "../store/device-settings.store";

function AutoPrintSetting({ printer }: { printer: PairedPrinter }): ReactElement {
  const { t } = useTranslation("settings");
  const saveSetting = useSaveSetting();
  const printsNewTickets = useDeviceSettings((settings) => settings.printsNewTickets);
  if (printer.printerId === null) {
    return (
      <AppText variant="secondary" color="muted">
        {t("printer.autoPrintUnavailable")}
      </AppText>
    );
  }
  return (
    <SwitchRow
      label={t("printer.autoPrint")}
      hint={t("printer.autoPrintHint")}
      value={printsNewTickets}
      onChange={(value) => saveSetting("printsNewTickets", value)}
    />
  );
}

function PrinterDetails({ printer }: { printer: PairedPrinter }): ReactElement {
  const { t } = useTranslation("settings");
  const saveSetting = useSaveSetting();
  const canOperateKitchen = usePermission("kitchen.operate");
  const { runAction, isPending, error } = useAsyncAction(() => printTestPage(printer));
  return (
    <ListGroup>
      <ListRow
        icon="print-outline"
        title={printer.name}
        subtitle={t("printer.paperWidth", { width: printer.paperWidthMm })}
      />
      <View style={tw`gap-3 p-4`}>
        {canOperateKitchen && <AutoPrintSetting printer={printer} />}
        <ErrorNotice error={error} />
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            variant="secondary"
            label={t("printer.printTest")}
            isLoading={isPending}
            onPress={() => runAction()}
            style={tw`grow`}
          />
          <Button
            variant="destructive"
            label={t("printer.unpair")}
            onPress={() => saveSetting("printer", null)}
            style={tw`grow`}
          />
        </View>
      </View>
    </ListGroup>
  );
}

export function PrinterSection(): ReactElement {
  const { t } = useTranslation("settings");
  const printer = useDeviceSettings((settings) => settings.printer);
  const [isPairing, setIsPairing] = useState(false);
  return (
    <Section title={t("printer.title")}>
      {printer ? (
        <PrinterDetails printer={printer} />
      ) : (
        <ListGroup>
          <ListRow
            icon="print-outline"
            title={t("printer.pair")}
            subtitle={t("printer.pairHint")}
            onPress={() => setIsPairing(true)}
          />
        </ListGroup>
      )}
      {isPairing && <PairPrinterSheet onClose={() => setIsPairing(false)} />}
    </Section>
  );
}
