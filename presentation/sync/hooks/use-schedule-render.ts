import { NavigationContext } from "expo-router/react-navigation";
import { use, useReducer } from "react";
import { runAfterFrame } from "@/presentation/theme/lib/run-after-frame";
import { DefersLiveUpdatesContext } from "../context/defers-live-updates-context";

/** Returns a function that renders the component again. A covered screen renders after the visible one. */
export function useScheduleRender(): () => void {
  const navigation = use(NavigationContext);
  const defersUpdates = use(DefersLiveUpdatesContext);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  return () => {
    if (defersUpdates || navigation?.isFocused() === false) runAfterFrame(forceRender);
    else forceRender();
  };
}
