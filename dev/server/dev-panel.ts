import type { Hono } from "hono";
import type { html } from "hono/html";

/** A fake service on the dev server: its HTTP routes and its section of the dev page. */
export interface DevPanel {
  title: string;
  routes: Hono;
  renderSection(): ReturnType<typeof html>;
}
