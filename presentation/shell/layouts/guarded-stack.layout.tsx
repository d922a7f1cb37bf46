import { Stack } from "expo-router";
import type { ReactElement } from "react";
import type { Permission } from "@/core/common/permissions";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { FirstTabRedirect } from "../components/first-tab-redirect";
import { STACK_OPTIONS } from "../lib/stack-options";

export function GuardedStackLayout({ permission }: { permission: Permission }): ReactElement {
  return usePermission(permission) ? <Stack screenOptions={STACK_OPTIONS} /> : <FirstTabRedirect />;
}
