import { html, raw } from "hono/html";
import QRCode from "qrcode";
import { ERROR_CORRECTION_LEVEL, LOGO_SIZE_RATIO, type QrDesign, type QrEntry } from "./qr-design";

const QUIET_ZONE_MODULES = 4;
/** In a 100-unit view box, of which the code without its quiet zone spans about 86. */
const LOGO_SIZE = 86 * LOGO_SIZE_RATIO;
const LOGO_OFFSET = (100 - LOGO_SIZE) / 2;

async function renderCard(restaurantName: string, entry: QrEntry, design: QrDesign): Promise<string> {
  const svg = await QRCode.toString(entry.url, {
    type: "svg",
    errorCorrectionLevel: ERROR_CORRECTION_LEVEL,
    margin: QUIET_ZONE_MODULES,
    color: { dark: design.foreground, light: design.background },
  });
  return html`<figure style="color: ${design.foreground}; background: ${design.background}">
    <p>${restaurantName}</p>
    <svg viewBox="0 0 100 100">${raw(svg)}${design.logoUri && html`<use href="#logo" />`}</svg>
    <h2>${entry.title}</h2>
    <p>${entry.caption}</p>
  </figure>`;
}

/** Embeds the logo once, for every card to reference. */
function renderLogoDefinition({ logoUri, background }: QrDesign): ReturnType<typeof html> {
  return html`<svg width="0" height="0" style="position: absolute">
    <defs>
      <g id="logo" transform="translate(${LOGO_OFFSET} ${LOGO_OFFSET})">
        <rect
          width="${LOGO_SIZE}"
          height="${LOGO_SIZE}"
          fill="${background}"
          stroke="${background}"
          stroke-width="2.5"
        />
        <image
          href="${logoUri}"
          width="${LOGO_SIZE}"
          height="${LOGO_SIZE}"
          preserveAspectRatio="xMidYMid slice"
        />
      </g>
    </defs>
  </svg>`;
}

/** A printable document with one card to cut out per entry, twelve to an A4 page. */
export async function renderQrSheet(
  restaurantName: string,
  entries: readonly QrEntry[],
  design: QrDesign,
): Promise<string> {
  const cards = await Promise.all(entries.map((entry) => renderCard(restaurantName, entry, design)));
  const page = html`<!doctype html>
    <html>
      <meta charset="utf-8" />
      <style>
        @page {
          margin: 10mm;
        }
        body {
          margin: 0;
          font: 8pt/1.25 sans-serif;
          -webkit-print-color-adjust: exact;
          print-color-adjust: exact;
        }
        figure {
          display: inline-block;
          box-sizing: border-box;
          width: 33.3%;
          margin: 0;
          padding: 3mm;
          border: 0.2mm dashed #94a3b8;
          text-align: center;
          vertical-align: top;
          overflow-wrap: anywhere;
          break-inside: avoid;
        }
        figure > svg {
          display: block;
          width: 46mm;
          height: 46mm;
          margin: auto;
        }
        h2,
        p {
          margin: 0;
        }
        h2 {
          font-size: 14pt;
        }
      </style>
      <body>
        ${design.logoUri && renderLogoDefinition(design)}${cards}
      </body>
    </html>`;
  return page.toString();
}
