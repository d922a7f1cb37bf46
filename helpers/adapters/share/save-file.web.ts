import { shareFile } from "./share-file";
import type { SharedFile } from "./shared-file";

/** In a browser, saving and sharing are both a download. */
export async function saveFile(file: SharedFile): Promise<boolean> {
  await shareFile(file);
  return true;
}
