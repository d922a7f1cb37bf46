import { z } from "zod";
import type { Collection } from "@/core/common/collection";
import { idSchema } from "@/core/common/fields";

export const MAX_IMAGE_BASE64_LENGTH = 400_000;

/** Immutable: a replacement gets a new id, so the image endpoint can send long cache headers. */
export const imageSchema = z.object({
  id: idSchema,
  contentType: z.enum(["image/jpeg", "image/png"]),
  base64: z.base64().min(1).max(MAX_IMAGE_BASE64_LENGTH),
});
export type StoredImage = z.infer<typeof imageSchema>;

export const imageCollection: Collection<StoredImage> = {
  name: "images",
  schema: imageSchema,
  readPermission: null,
};

/** An image field in a command's payload: a new image, `"keep"` for the current one, or `null` for none. */
export const imageInputSchema = z.union([imageSchema.strict(), z.literal("keep"), z.null()]);
export type ImageInput = z.infer<typeof imageInputSchema>;
