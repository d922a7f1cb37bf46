import type { StatusResponse } from "../guest-protocol";
import { fetchHtml, postJson } from "./api.web";
import { confirmOrder, getCart } from "./cart-store.web";
import { closeSheet, getElement, listElements, replaceLiveElements, showToast } from "./dom.web";
import { initializeMenu, renderCartCounts } from "./menu.web";

const IDLE_POLL_INTERVAL_MS = 10_000;
const WAITING_POLL_INTERVAL_MS = 3000;

let pollTimer: ReturnType<typeof setTimeout> | undefined;
let latestPollId = 0;
let renderedOrders: StatusResponse["orders"] = [];

function renderOrders(orders: StatusResponse["orders"]): void {
  if (JSON.stringify(orders) === JSON.stringify(renderedOrders)) return;
  for (const order of orders) {
    confirmOrder(order.id);
    const previous = renderedOrders.find(({ id }) => id === order.id);
    if (previous && previous.status !== order.status) showToast(order.message);
  }
  renderedOrders = orders;
  getElement("#orders").innerHTML = orders.map(({ html }) => html).join("");
  renderCartCounts();
  if (getCart().lines.length === 0 && document.querySelector(".cart")) closeSheet();
}

async function renderStatus({ orders, openCallKinds, menuVersion }: StatusResponse): Promise<void> {
  renderOrders(orders);
  for (const button of listElements<HTMLButtonElement>(".call")) {
    button.disabled = openCallKinds.some((kind) => kind === button.value);
  }
  if (menuVersion === getElement("#menu").dataset.version) return;
  replaceLiveElements(await fetchHtml(""));
  initializeMenu();
}

/** Polls now and schedules the next poll. Polling pauses while the page is hidden. */
export async function pollStatus(): Promise<void> {
  clearTimeout(pollTimer);
  if (document.hidden) return;
  latestPollId += 1;
  const pollId = latestPollId;
  const { orderId, lines, placedOrderIds } = getCart();
  // The cart's own id finds an order whose response was lost.
  const orderIds = lines.length > 0 ? [orderId, ...placedOrderIds] : placedOrderIds;
  try {
    const status: StatusResponse = JSON.parse(await postJson("status", { orderIds }));
    if (pollId === latestPollId) await renderStatus(status);
  } catch {
    // The next poll retries.
  }
  if (pollId !== latestPollId) return;
  const isWaiting = getCart().isUnconfirmed || renderedOrders.some(({ status }) => status === "pending");
  pollTimer = setTimeout(pollStatus, isWaiting ? WAITING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS);
}
