import { withTimeout } from "es-toolkit";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PrintTarget } from "@/core/kitchen/models/printer.model";
import { TaskQueue } from "@/core/sync/task-queue";
import { hasErrorCode } from "./error-code";

const POINTS_PER_MM = 72 / 25.4;
const DIRECT_PRINT_TIMEOUT_MS = 60_000;

/** expo-print throws if a job starts while another is pending. */
const printQueue = new TaskQueue();

function getPageWidth({ paperWidthMm }: PrintTarget): number {
  return Math.round(paperWidthMm * POINTS_PER_MM);
}

async function printWithDialog(html: string, width: number | undefined): Promise<void> {
  try {
    await printAsync({ html, width });
  } catch (error) {
    // Only iOS rejects when the user cancels the dialog.
    if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) throw error;
  }
}

/** Prints with no dialog if `target` has a `printerId`. Without a `target`, the page has the default size. */
export function printHtml(html: string, target?: PrintTarget): Promise<void> {
  const width = target && getPageWidth(target);
  const printerUrl = target?.printerId;
  return printQueue.runTask(() =>
    printerUrl
      ? withTimeout(() => printAsync({ html, width, printerUrl }), DIRECT_PRINT_TIMEOUT_MS)
      : printWithDialog(html, width),
  );
}

export async function shareHtmlAsPdf(html: string, target: PrintTarget): Promise<void> {
  const { uri } = await printToFileAsync({ html, width: getPageWidth(target) });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
