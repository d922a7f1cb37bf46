export interface DishSuggester {
  readonly name: string;
}
