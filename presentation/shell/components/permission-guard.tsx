import type { ReactElement } from "react";
import type { Permission } from "@/core/common/permissions";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { FirstTabRedirect } from "./first-tab-redirect";

interface PermissionGuardProps {
  permission: Permission;
  children: ReactElement;
}

export function PermissionGuard({ permission, children }: PermissionGuardProps): ReactElement {
  return usePermission(permission) ? children : <FirstTabRedirect />;
}
