import type { ReactElement } from "react";

export function GuestCallBadge(_props: { tableId: string }): ReactElement | null {
  return null;
}
