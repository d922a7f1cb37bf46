import type { ReactElement } from "react";
import { PermissionGuard } from "../components/permission-guard";
import { ScreenStack } from "../components/screen-stack";

export function ManageLayout(): ReactElement {
  return (
    <PermissionGuard permission="restaurant.edit">
      <ScreenStack />
    </PermissionGuard>
  );
}
