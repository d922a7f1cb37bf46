import { html } from "hono/html";
import type { Markup } from "@/presentation/printing/lib/paper-page";

export interface PrintoutRow {
  text: string;
  /** Right-aligned. A row with no value is centred. */
  value?: string;
  /** Small text beneath the row. */
  caption?: string;
  size?: "large" | "small";
  isBold?: boolean;
}

/** Sections of rows, separated by rules. The preview and the paper both render it, so they cannot differ. */
export type Printout = PrintoutRow[][];

function renderRow({ text, value, caption, size, isBold }: PrintoutRow): Markup {
  const content = isBold ? html`<b>${text}</b>` : text;
  if (value === undefined)
    return html`<p class="center ${size}" style="white-space: pre-line">${content}</p>`;
  return html`<div class="row ${size}"><span>${content}</span><span>${value}</span></div>
    ${caption && html`<p class="small" style="margin-bottom: 3px">${caption}</p>`}`;
}

export function renderPrintout(printout: Printout): Markup {
  return html`${printout.map((rows, index) => html`${index > 0 && html`<hr />`}${rows.map(renderRow)}`)}`;
}
