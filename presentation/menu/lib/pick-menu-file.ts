import { getDocumentAsync } from "expo-document-picker";
import { RejectionError } from "@/core/common/rejection";
import { MAX_CSV_MEGABYTES, MAX_CSV_SIZE } from "@/core/menu/rules/read-menu-csv";
import { readDocumentText } from "@/helpers/adapters/documents/read-document-text";

/** Resolves with the file's text, or with `null` if the user cancels. */
export async function pickMenuFile(): Promise<string | null> {
  // No type filter, because Android's document providers disagree on the MIME type of a CSV file.
  const { assets } = await getDocumentAsync();
  const asset = assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_CSV_SIZE)
    throw new RejectionError("menu.fileTooLarge", { limit: MAX_CSV_MEGABYTES });
  return readDocumentText(asset).catch(() => {
    throw new RejectionError("menu.unreadableFile");
  });
}
