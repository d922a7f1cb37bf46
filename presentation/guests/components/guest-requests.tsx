import type { ReactElement } from "react";

export function GuestRequests(): ReactElement | null {
  return null;
}
