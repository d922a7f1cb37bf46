import type { DishSuggester } from "./dish-suggester";

export function createVisionDishSuggester(_settings: {
  baseUrl: string;
  model?: string;
  apiKey?: string;
}): DishSuggester {
  return { name: "DishSuggester" };
}
