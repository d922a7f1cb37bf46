import type { ReactElement } from "react";
import { Screen } from "@/presentation/shared/components/screen";

export default function EmptyRoute(): ReactElement {
  return <Screen title="index">{null}</Screen>;
}
