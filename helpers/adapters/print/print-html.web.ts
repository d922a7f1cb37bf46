const FRAME_ID = "print-frame";

/** expo-print ignores `html` in a browser, so this prints a hidden frame. It stays until the next print. */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html, hidden: true });
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser saves a PDF from its print dialog. */
export function shareHtmlAsPdf(html: string): Promise<void> {
  return printHtml(html);
}
