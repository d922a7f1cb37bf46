import type { Transaction } from "@/core/common/transaction";
import { imageCollection, type ImageInput } from "../models/image.model";

/** Stores `input`, deletes the image that it replaces, and returns the id for the owning document. */
export function replaceImage(
  transaction: Transaction,
  currentImageId: string | null,
  input: ImageInput,
): string | null {
  if (input === "keep" || input?.id === currentImageId) return currentImageId;
  if (currentImageId) transaction.delete(imageCollection, currentImageId);
  return input ? transaction.create(imageCollection, input).id : null;
}
