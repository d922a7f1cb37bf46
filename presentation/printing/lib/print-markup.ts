import { RejectionError } from "@/core/common/rejection";
import type { PrintTarget } from "@/core/kitchen/models/printer.model";
import { logBackgroundError } from "@/core/sync/sync-environment";
import { printHtml } from "@/helpers/adapters/print/print-html";
import { renderPaperPage, type Markup } from "./paper-page";

/** Prints `body` on the roll paper of `target`. A failure throws a `RejectionError` that a screen can show. */
export async function printMarkup(body: Markup, target: PrintTarget): Promise<void> {
  try {
    await printHtml(renderPaperPage(body, target.paperWidthMm), target);
  } catch (error) {
    logBackgroundError(error);
    throw new RejectionError("kitchen.printFailed");
  }
}
