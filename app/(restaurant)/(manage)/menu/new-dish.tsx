import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewDishScreen } from "@/presentation/menu/screens/new-dish.screen";

export default function NewDishRoute(): ReactElement {
  const { categoryId, sourceItemId } = useLocalSearchParams<{ categoryId?: string; sourceItemId?: string }>();
  return <NewDishScreen categoryId={categoryId} sourceItemId={sourceItemId} />;
}
