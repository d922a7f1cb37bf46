import { PortalProvider } from "@gorhom/portal";
import { Redirect, Slot } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { SessionContext } from "@/presentation/sync/context/session-context";

/** Requires a signed-in user. Each layout that provides context has a portal host, so that sheets can read it. */
export function SessionLayout(): ReactElement {
  const { session } = useStore(useSyncClient().store);
  if (!session) return <Redirect href="/sign-in" />;
  return (
    <SessionContext key={session.userId} value={session}>
      <PortalProvider>
        <Slot />
      </PortalProvider>
    </SessionContext>
  );
}
