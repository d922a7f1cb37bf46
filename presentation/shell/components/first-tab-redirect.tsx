import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { getFirstTabHref } from "../lib/tab-routes";

export function FirstTabRedirect(): ReactElement {
  return <Redirect href={getFirstTabHref(useActor().role)} />;
}
