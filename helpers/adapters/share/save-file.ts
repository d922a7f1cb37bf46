import { Directory } from "expo-file-system";
import { hasErrorCode } from "../error-code";
import type { SharedFile } from "./shared-file";

/** The codes with which Android and iOS reject a cancelled picker. */
const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Writes the file to a directory that the user picks. Resolves with false if the user cancels. */
export async function saveFile({ name, mimeType, content, encoding }: SharedFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(name, mimeType).write(content, { encoding });
    return true;
  } catch (error) {
    if (CANCELLATION_CODES.some((code) => hasErrorCode(error, code))) return false;
    throw error;
  }
}
