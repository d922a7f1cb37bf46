import type { ReactElement } from "react";
import { GuardedStackLayout } from "@/presentation/shell/layouts/guarded-stack.layout";

export default function ServiceLayout(): ReactElement {
  return <GuardedStackLayout permission="orders.take" />;
}
