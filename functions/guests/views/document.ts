import { html, raw } from "hono/html";
import { renderIcon, type Markup } from "./elements";

interface DocumentOptions {
  language: string;
  title: string;
  styles: string;
  script?: string;
}

/** Template indentation would crowd the menu's text out of gzip's 32 kB window. */
function collapseIndentation(markup: Markup): Markup {
  return raw(markup.toString().replace(/\n\s*/g, " "));
}

export function renderDocument({ language, title, styles, script }: DocumentOptions, body: Markup): string {
  // The Content-Security-Policy holds the hashes of `styles` and `script`, so both are inlined byte for byte.
  const styleElement = raw(`<style>${styles}</style>`);
  const scriptElement = script && raw(`<script type="module">${script}</script>`);
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
        />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${collapseIndentation(body)}${scriptElement}
      </body>
    </html>`;
  return page.toString();
}

export function renderErrorPage(options: DocumentOptions, message: string): string {
  const body = html`<main class="empty error-page">
    ${renderIcon("scan")}
    <h1>${options.title}</h1>
    <p>${message}</p>
  </main>`;
  return renderDocument(options, body);
}
