import { DEFAULT_PRINT_TARGET } from "@/core/kitchen/models/printer.model";
import { shareHtmlAsPdf } from "@/helpers/adapters/print/print-html";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { renderPaperPage, type Markup } from "../lib/paper-page";
import { printMarkup } from "../lib/print-markup";

interface Printer {
  printMarkup(body: Markup): Promise<void>;
  shareMarkup(body: Markup): Promise<void>;
}

/** Prints or shares on this device's roll paper. With no paired printer, it opens the system's print dialog. */
export function usePrinter(): Printer {
  const target = useDeviceSettings(({ printer }) => printer ?? DEFAULT_PRINT_TARGET);
  return {
    printMarkup: (body) => printMarkup(body, target),
    shareMarkup: (body) => shareHtmlAsPdf(renderPaperPage(body, target.paperWidthMm), target),
  };
}
