import type { ReactElement } from "react";

export function PushAlerts(): ReactElement | null {
  return null;
}
