import type { ReactElement } from "react";
import { GuardedStackLayout } from "@/presentation/shell/layouts/guarded-stack.layout";

export default function ManageLayout(): ReactElement {
  return <GuardedStackLayout permission="restaurant.edit" />;
}
