import { Redirect, Slot } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { SessionContext } from "@/presentation/sync/context/session-context";
import { PortalHost } from "@/presentation/theme/components/portal";

/** Requires a signed-in user. Each layout that provides context has a portal host, so that sheets can read it. */
export function SessionLayout({ children = <Slot /> }: { children?: ReactElement }): ReactElement {
  const { session } = useStore(useSyncClient().store);
  if (!session) return <Redirect href="/sign-in" />;
  return (
    <SessionContext key={session.userId} value={session}>
      <PortalHost>{children}</PortalHost>
    </SessionContext>
  );
}
