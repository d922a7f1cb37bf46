import type { CartLine } from "../guest-protocol";
import { postJson, RequestRejectedError } from "./api.web";
import { confirmOrder, createRandomId, getCart, updateCart } from "./cart-store.web";
import { closeSheet, getElement, getMessage, listElements, openSheet, replaceLiveElements } from "./dom.web";
import { renderCartCounts } from "./menu.web";
import { pollStatus } from "./status.web";

/** The pricing key of the lines whose prices the cart sheet shows. */
let displayedPricingKey = "";

function getPricingKey(lines: CartLine[]): string {
  return JSON.stringify(lines.map(({ id, qty }) => [id, qty]));
}

function saveLines(lines: CartLine[]): void {
  if (getCart().isUnconfirmed) throw new Error(getMessage("unconfirmed"));
  updateCart({ lines });
  renderCartCounts();
}

function getLineSignature({ dishKey, selections, note }: Omit<CartLine, "id">): string {
  return JSON.stringify([dishKey, selections, note]);
}

/** Adds to an identical line while its quantity stays within the limit. Otherwise it appends a line. */
export function addLine(newLine: Omit<CartLine, "id">): void {
  const { lines } = getCart();
  const { maxLines, maxQuantity } = getElement("#cart-button").dataset;
  const match = lines.find(
    (line) =>
      getLineSignature(line) === getLineSignature(newLine) && line.qty + newLine.qty <= Number(maxQuantity),
  );
  if (match)
    return saveLines(lines.map((line) => (line === match ? { ...line, qty: line.qty + newLine.qty } : line)));
  if (lines.length >= Number(maxLines)) throw new Error(getMessage("cartFull"));
  saveLines([...lines, { ...newLine, id: createRandomId() }]);
}

function setUnconfirmed(isUnconfirmed: boolean): void {
  updateCart({ isUnconfirmed });
  for (const control of listElements<HTMLInputElement>(".cart input, .cart button"))
    control.disabled = isUnconfirmed;
}

export async function openCart(): Promise<void> {
  const { lines } = getCart();
  // Another browser tab may have placed the order.
  if (lines.length === 0) return renderCartCounts();
  openSheet(await postJson("cart", { lines }));
  displayedPricingKey = getPricingKey(lines);
  setUnconfirmed(getCart().isUnconfirmed);
}

async function refreshPrices(): Promise<void> {
  const { lines } = getCart();
  const html = await postJson("cart", { lines });
  if (getPricingKey(lines) !== getPricingKey(getCart().lines)) return;
  replaceLiveElements(html);
  displayedPricingKey = getPricingKey(lines);
}

/** Stores the quantity and note of a row in the cart sheet. A quantity of 0 removes the line. */
export async function saveCartRow(row: HTMLElement): Promise<void> {
  const qty = getElement<HTMLInputElement>("[name=qty]", row).valueAsNumber;
  const note = getElement<HTMLInputElement>("[name=note]", row).value;
  const lines = getCart()
    .lines.map((line) => (line.id === row.dataset.line ? { ...line, qty, note } : line))
    .filter((line) => line.qty > 0);
  saveLines(lines);
  if (qty === 0) row.remove();
  if (lines.length === 0) closeSheet();
  else if (getPricingKey(lines) !== displayedPricingKey) await refreshPrices();
}

export async function placeOrder(): Promise<void> {
  if (getPricingKey(getCart().lines) !== displayedPricingKey) await refreshPrices();
  const { orderId, lines } = getCart();
  const expectedSubtotal = Number(getElement("#subtotal").dataset.amount);
  setUnconfirmed(true);
  try {
    await postJson("orders", { id: orderId, lines, expectedSubtotal });
  } catch (error) {
    if (!(error instanceof RequestRejectedError)) throw new Error(getMessage("unconfirmed"));
    setUnconfirmed(false);
    await refreshPrices();
    throw error;
  }
  confirmOrder(orderId);
  renderCartCounts();
  await pollStatus();
  closeSheet();
  getElement("#orders").scrollIntoView();
}
