import type { en } from "@/locales/en";

type Resources = typeof en;

/** `<namespace>.<key>` for each key of `Section`, so a code without a translation fails to compile. */
export type MessageKey<Section extends "commands" | "rejections"> = {
  [Namespace in keyof Resources]: Resources[Namespace] extends Record<Section, infer Messages>
    ? `${Namespace}.${keyof Messages & string}`
    : never;
}[keyof Resources];
