import { TaskQueue } from "@/core/sync/task-queue";

const FRAME_ID = "print-frame";

/** A job must not replace the frame of one that is still loading. */
const printQueue = new TaskQueue();

/** expo-print ignores `html` in a browser, so this prints a hidden frame. It stays until the next print. */
async function printInFrame(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html, hidden: true });
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function printHtml(html: string): Promise<void> {
  return printQueue.runTask(() => printInFrame(html));
}

/** A browser saves a PDF from its print dialog. */
export function shareHtmlAsPdf(html: string): Promise<void> {
  return printHtml(html);
}
