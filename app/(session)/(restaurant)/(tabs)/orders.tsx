import type { ReactElement } from "react";
import { Screen } from "@/presentation/shared/components/screen";

export default function EmptyRoute(): ReactElement {
  return (
    <Screen isTab title="orders">
      {null}
    </Screen>
  );
}
