import { html } from "hono/html";
import type { DevPanel } from "./dev-panel";

export function renderDevPage(panels: DevPanel[], appUrl: URL): ReturnType<typeof html> {
  // A browser keeps separate storage for each origin.
  const secondDeviceUrl = `http://${appUrl.hostname === "localhost" ? "127.0.0.1" : "localhost"}:${appUrl.port}`;
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Parosa dev page</title>
      <link rel="icon" href="data:," />
      <style>
        body {
          font: 16px/1.4 system-ui;
          color: #0f172a;
          max-width: 52rem;
          margin: 2rem auto;
          padding: 0 1rem;
        }
        section {
          border: 1px solid #e2e8f0;
          border-radius: 24px;
          padding: 0.25rem 1.5rem 1rem;
          margin: 1rem 0;
        }
        pre {
          white-space: pre-wrap;
          background: #f4f6f8;
          border-radius: 12px;
          padding: 0.75rem;
        }
        small {
          color: #4b5563;
          font-weight: normal;
        }
        form {
          display: inline-block;
          margin: 0.25rem 0;
        }
        button,
        input,
        select {
          font: inherit;
          border: 1px solid #e2e8f0;
          border-radius: 999px;
          padding: 0.4rem 1rem;
        }
        button {
          background: #f4f6f8;
          cursor: pointer;
        }
      </style>
      <h1>Parosa dev page</h1>
      <p>
        <a href="${appUrl.href}" target="_blank">Open the app</a> ·
        <a href="${secondDeviceUrl}" target="_blank">Open it as a second device</a> (with its own sign-in) ·
        <a href="/">Refresh</a>
      </p>
      ${panels.map(
        (panel) =>
          html`<section>
            <h2>${panel.title}</h2>
            ${panel.renderSection()}
          </section>`,
      )}
    </html>`;
}
