import type { DocumentPickerAsset } from "expo-document-picker";

export async function readDocumentText({ file, name }: DocumentPickerAsset): Promise<string> {
  if (!file) throw new Error(`The picked document ${name} has no File object`);
  return file.text();
}
