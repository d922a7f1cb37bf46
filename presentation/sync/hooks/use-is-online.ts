import { useStore } from "zustand";
import { useSession } from "../context/session-context";

export function useIsOnline(): boolean {
  return useStore(useSession().connection.store, ({ isOnline }) => isOnline);
}
