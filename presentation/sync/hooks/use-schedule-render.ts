import { NavigationContext } from "expo-router/react-navigation";
import { startTransition, use, useReducer } from "react";
import { DefersLiveUpdatesContext } from "../context/update-priority-context";

/** Returns a function that renders the component again. On a covered screen, the render is a transition. */
export function useScheduleRender(): () => void {
  const navigation = use(NavigationContext);
  const defersUpdates = use(DefersLiveUpdatesContext);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  return () => {
    if (defersUpdates || navigation?.isFocused() === false) startTransition(forceRender);
    else forceRender();
  };
}
