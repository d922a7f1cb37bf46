import { createContext } from "react";
import { useStore } from "zustand";
import type { Account } from "@/core/auth/models/account.model";
import type { UserSession } from "@/core/sync/user-session";
import { useRequiredContext } from "./use-required-context";

export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  return useRequiredContext(SessionContext);
}

/** `null` until the account has loaded for the first time on this device. */
export function useAccount(): Account | null {
  return useStore(useSession().store, ({ account }) => account);
}
