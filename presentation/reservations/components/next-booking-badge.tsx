import type { ReactElement } from "react";

export function NextBookingBadge(_props: { tableId: string }): ReactElement | null {
  return null;
}
