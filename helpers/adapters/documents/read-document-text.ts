import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export function readDocumentText({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).text();
}
