import type { ReactElement } from "react";

export function ReadyFoodSound(): ReactElement | null {
  return null;
}
