import { getCart } from "./cart-store.web";
import { getElement, getText, listElements } from "./dom.web";

/** Folds case and Latin accents. */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export function applyFilters(): void {
  const terms = normalizeText(getElement<HTMLInputElement>("#search").value).split(/\s+/);
  const isVegOnly = getElement<HTMLInputElement>("#veg-only").checked;
  const sections = listElements("#menu section");
  for (const section of sections) {
    const categoryName = getText("h2", section);
    const rows = listElements("li", section);
    for (const row of rows) {
      const text = normalizeText(`${categoryName} ${getText("h3", row)} ${getText("p", row)}`);
      row.hidden = !terms.every((term) => text.includes(term)) || (isVegOnly && !row.querySelector(".veg"));
    }
    section.hidden = rows.every((row) => row.hidden);
    getElement(`[href="#${section.id}"]`).hidden = section.hidden;
  }
  getElement("#no-dishes").hidden = sections.some((section) => !section.hidden);
}

/** Shows the cart's quantities on the Add buttons and on the cart button. */
export function renderCartCounts(): void {
  const { lines } = getCart();
  const sumQuantities = (cartLines: typeof lines): number => cartLines.reduce((sum, { qty }) => sum + qty, 0);
  for (const row of listElements("[data-dish]")) {
    const count = sumQuantities(lines.filter(({ dishKey }) => dishKey === row.dataset.dish));
    const addButton = row.querySelector(".add");
    if (count > 0) addButton?.setAttribute("data-count", String(count));
    else addButton?.removeAttribute("data-count");
  }
  const cartButton = document.getElementById("cart-button");
  if (!cartButton) return;
  cartButton.hidden = lines.length === 0;
  getElement("#cart-count").textContent = String(sumQuantities(lines));
}

/** Prepares newly loaded rows. The accessible names are set here, because each would repeat a dish's name in the HTML. */
export function initializeMenu(): void {
  for (const row of listElements("[data-dish]")) {
    row.querySelector(".add")?.setAttribute("aria-label", `${getText(".add", row)} ${getText("h3", row)}`);
  }
  applyFilters();
  renderCartCounts();
}
