import { withTimeout } from "es-toolkit";
import { printAsync, printToFileAsync, type FilePrintOptions } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PrintTarget } from "@/core/kitchen/models/printer.model";
import { TaskQueue } from "@/core/sync/task-queue";
import { hasErrorCode } from "../error-code";

const POINTS_PER_MM = 72 / 25.4;
const DIRECT_PRINT_TIMEOUT_MS = 60_000;

/** expo-print throws if a job starts while another is pending. */
const printQueue = new TaskQueue();

/** Without `textZoom`, Android scales printed text by the system's font size and it overflows the paper. */
function getPrintOptions(html: string, target?: PrintTarget): FilePrintOptions {
  return { html, width: target && Math.round(target.paperWidthMm * POINTS_PER_MM), textZoom: 100 };
}

async function printWithDialog(options: FilePrintOptions): Promise<void> {
  try {
    await printAsync(options);
  } catch (error) {
    // Only iOS rejects when the user cancels the dialog.
    if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) throw error;
  }
}

/** Prints with no dialog if `target` has a `printerId`. Without a `target`, the page has the default size. */
export function printHtml(html: string, target?: PrintTarget): Promise<void> {
  const options = getPrintOptions(html, target);
  const printerUrl = target?.printerId;
  return printQueue.runTask(() =>
    printerUrl
      ? withTimeout(() => printAsync({ ...options, printerUrl }), DIRECT_PRINT_TIMEOUT_MS)
      : printWithDialog(options),
  );
}

export async function shareHtmlAsPdf(html: string, target: PrintTarget): Promise<void> {
  const { uri } = await printToFileAsync(getPrintOptions(html, target));
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
