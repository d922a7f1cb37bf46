import { html } from "hono/html";
import type { PaperWidthMm } from "@/core/kitchen/models/printer.model";

/** The result of hono's `html` tag, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

const PRINTABLE_WIDTHS_MM: Record<PaperWidthMm, number> = { 58: 48, 80: 72 };

/** Wraps `body` in a page for roll paper. It provides the classes `row`, `center`, `large` and `small`. */
export function renderPaperPage(body: Markup, paperWidthMm: PaperWidthMm): string {
  const page = html`<!doctype html>
    <html>
      <meta charset="utf-8" />
      <style>
        @page {
          margin: 0;
        }
        body {
          margin: 2mm auto;
          font: 12px/1.35 sans-serif;
          color: #000;
          overflow-wrap: anywhere;
        }
        h1,
        h2,
        p {
          margin: 0;
        }
        hr {
          border: 0;
          border-top: 1px dashed #000;
          margin: 6px 0;
        }
        .row {
          display: flex;
          justify-content: space-between;
          gap: 8px;
        }
        .row > :last-child {
          flex-shrink: 0;
          max-width: 65%;
          text-align: right;
        }
        .center {
          text-align: center;
        }
        .large {
          font-size: 17px;
          font-weight: bold;
        }
        .small {
          font-size: 10px;
        }
      </style>
      <body style="width: ${PRINTABLE_WIDTHS_MM[paperWidthMm]}mm">
        ${body}
      </body>
    </html>`;
  return page.toString();
}
