import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePrinter } from "@/presentation/printing/hooks/use-printer";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { Sheet } from "@/presentation/theme/components/sheet/sheet";
import { tw } from "@/presentation/theme/lib/tw";
import { renderPrintout, type Printout } from "../lib/printout";
import { PrintoutPreview } from "./printout-preview";

function PrintoutActions({ printout }: { printout: Printout }): ReactElement {
  const { t } = useTranslation("bill");
  const { printMarkup, shareMarkup } = usePrinter();
  const printing = useAsyncAction(() => printMarkup(renderPrintout(printout)));
  const sharing = useAsyncAction(() => shareMarkup(renderPrintout(printout)));
  return (
    <>
      {printing.error && <Notice tone="danger" message={t("actions.printFailed")} />}
      {sharing.error && <Notice tone="danger" message={t("actions.shareFailed")} />}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          size="large"
          variant="secondary"
          icon="share-outline"
          label={t("actions.share")}
          isLoading={sharing.isPending}
          onPress={() => sharing.runAction()}
          style={tw`grow`}
        />
        <Button
          size="large"
          icon="print-outline"
          label={t("actions.print")}
          isLoading={printing.isPending}
          onPress={() => printing.runAction()}
          style={tw`grow`}
        />
      </View>
    </>
  );
}

interface PrintoutSheetProps {
  title: string;
  /** `null` while it loads. */
  printout: Printout | null;
  onClose: () => void;
}

export function PrintoutSheet({ title, printout, onClose }: PrintoutSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} footer={printout && <PrintoutActions printout={printout} />}>
      {printout ? <PrintoutPreview printout={printout} /> : <QueryFallback status="loading" />}
    </Sheet>
  );
}
