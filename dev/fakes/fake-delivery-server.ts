import { Hono } from "hono";
import { html } from "hono/html";
import type { DevPanel } from "../server/dev-panel";

export function createFakeDeliveryServer(_platform: "A" | "B"): DevPanel {
  return { title: "Delivery", routes: new Hono(), renderSection: () => html`` };
}
