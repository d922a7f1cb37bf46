import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharedFile } from "./shared-file";

/** Opens the system share sheet. */
export async function shareFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}
