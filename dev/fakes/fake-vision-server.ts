import { Hono } from "hono";
import { html } from "hono/html";
import type { DevPanel } from "../server/dev-panel";

export function createFakeVisionServer(): DevPanel {
  return { title: "Vision server", routes: new Hono(), renderSection: () => html`` };
}
