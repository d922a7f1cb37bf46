import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html });
}

export async function shareHtmlAsPdf(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
