import type { StoredImage } from "@/core/images/models/image.model";
import type { DishSuggestion } from "@/core/menu/procedures/photo.procedures";

export interface DishSuggester {
  /** Prefers one of `categoryNames` for the category. Fails with a `RejectionError` in the `photo` namespace. */
  suggestDish(image: StoredImage, categoryNames: readonly string[]): Promise<DishSuggestion>;
}
