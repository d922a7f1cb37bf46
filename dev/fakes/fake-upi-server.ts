import { Hono } from "hono";
import { html } from "hono/html";
import type { DevPanel } from "../server/dev-panel";

export function createFakeUpiServer(): DevPanel {
  return { title: "UPI provider", routes: new Hono(), renderSection: () => html`` };
}
