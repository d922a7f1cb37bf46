import type { FakeUpiAction } from "@/dev/fakes/fake-upi-server";
import { devServerUrl } from "./test-stack";

async function postControl(path: string) {
  const { status } = await fetch(`${devServerUrl}/upi/controls/${path}`, {
    method: "POST",
    redirect: "manual",
  });
  if (status !== 303) throw new Error(`Fake UPI control ${path} returned HTTP ${status}`);
}

/** Applies `action` to the fake provider's request whose QR code holds `upiLink`. */
export function applyUpiAction(upiLink: string, action: FakeUpiAction) {
  return postControl(`requests/${new URL(upiLink).searchParams.get("tr")}/${action}`);
}

export function setUpiRateLimit(setting: "on" | "off") {
  return postControl(`rate-limit/${setting}`);
}
