import type { ReactElement } from "react";

export function DeliveryRequests(): ReactElement | null {
  return null;
}
