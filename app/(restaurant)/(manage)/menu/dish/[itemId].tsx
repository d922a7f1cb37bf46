import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditDishScreen } from "@/presentation/menu/screens/edit-dish.screen";

export default function EditDishRoute(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <EditDishScreen key={itemId} itemId={itemId} />;
}
