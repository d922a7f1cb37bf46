import { html } from "hono/html";
import type { GuestOrder } from "@/core/guests/models/guest-order.model";
import { getLineAmount } from "@/core/orders/rules/tab-totals";
import type { GuestContext } from "../guest-context";
import { formatPrice, type Markup } from "./elements";

const STATUS_TONES = { pending: "warning", accepted: "success", declined: "danger" } as const;

export function getOrderMessage({ t }: GuestContext, { status, returnedLineIds }: GuestOrder): string {
  return t(`page.orderMessage.${returnedLineIds.length > 0 ? "partlyAccepted" : status}`);
}

export function renderOrderCard(guest: GuestContext, order: GuestOrder): Markup {
  const { t } = guest;
  const rows = order.lines.map((line) => {
    const details = [...line.selections.map(({ optionName }) => optionName), line.note].filter(Boolean);
    const isReturned = order.returnedLineIds.includes(line.id);
    return html`<dt>${line.qty} × ${line.name} <small>${details.join(" · ")}</small></dt>
      <dd>
        ${isReturned ? html`<span class="pill danger">${t("page.unavailable")}</span>` : formatPrice(guest, getLineAmount(line))}
      </dd>`;
  });
  return html`<article>
    <h2>
      ${t("page.yourOrder")}
      <span class="pill ${STATUS_TONES[order.status]}">${t(`page.orderStatus.${order.status}`)}</span>
    </h2>
    <p>${getOrderMessage(guest, order)}</p>
    <dl>${rows}</dl>
  </article>`;
}
