import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { PermissionGuard } from "../components/permission-guard";
import { STACK_OPTIONS } from "../lib/stack-options";

export function ManageLayout(): ReactElement {
  return (
    <PermissionGuard permission="restaurant.edit">
      <Stack screenOptions={STACK_OPTIONS} />
    </PermissionGuard>
  );
}
