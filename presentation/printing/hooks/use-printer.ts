import { printHtml, shareHtmlAsPdf } from "@/helpers/adapters/print/print-html";
import { renderPaperPage, type Markup } from "../lib/paper-page";

interface Printer {
  printMarkup(body: Markup): Promise<void>;
  shareMarkup(body: Markup): Promise<void>;
}

/** Prints or shares on this device's roll paper. */
export function usePrinter(): Printer {
  return {
    printMarkup: (body) => printHtml(renderPaperPage(body, 80)),
    shareMarkup: (body) => shareHtmlAsPdf(renderPaperPage(body, 80)),
  };
}
