import { router } from "expo-router";

/** A screen opened from a link has no history, so this falls back to the user's first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
