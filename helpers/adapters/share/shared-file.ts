export interface SharedFile {
  /** Must not contain a path separator. */
  name: string;
  mimeType: string;
  content: string;
  encoding: "utf8" | "base64";
}
