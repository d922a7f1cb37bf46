import { html } from "hono/html";
import type { PairedPrinter } from "@/core/kitchen/models/printer.model";
import { i18n } from "@/helpers/i18n";
import { printMarkup } from "./print-markup";

export function printTestPage(printer: PairedPrinter): Promise<void> {
  const body = html`<div class="center" style="border: 2px solid #000; padding: 6px">
    <p class="large">${i18n.t("settings:printer.testPage.title")}</p>
    <p>${printer.name}</p>
    <p>${i18n.t("settings:printer.paperWidth", { width: printer.paperWidthMm })}</p>
    <hr />
    <p>${i18n.t("settings:printer.testPage.message")}</p>
  </div>`;
  return printMarkup(body, printer);
}
