import type { CallKind } from "@/core/guests/models/guest-call.model";
import { postJson } from "./api.web";
import { openCart, placeOrder, saveCartRow } from "./cart.web";
import { addDish, enforceSingleChoice, openDish, submitDishForm } from "./dish.web";
import { closeSheet, getAncestor, getElement, showError } from "./dom.web";
import { applyFilters, initializeMenu } from "./menu.web";
import { pollStatus } from "./status.web";

async function placeCall(button: HTMLButtonElement): Promise<void> {
  await postJson("calls", { kind: button.value as CallKind });
  button.disabled = true;
  await pollStatus();
}

function stepQuantity(button: HTMLButtonElement): void {
  const input = getElement<HTMLInputElement>("input", getAncestor(button, ".stepper"));
  const quantity = input.valueAsNumber + Number(button.value);
  if (quantity < Number(input.min) || quantity > Number(input.max)) return;
  input.valueAsNumber = quantity;
  input.dispatchEvent(new Event("input", { bubbles: true }));
}

/** A button's `data-action` attribute names its handler. */
const BUTTON_HANDLERS: Record<string, (button: HTMLButtonElement) => unknown> = {
  addDish,
  closeSheet,
  openCart,
  openDish,
  placeCall,
  placeOrder,
  stepQuantity,
};

async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    showError(error);
  }
}

async function handleClick({ target }: Event): Promise<void> {
  const button = target instanceof Element ? target.closest<HTMLButtonElement>("[data-action]") : null;
  if (!button || button.hasAttribute("aria-busy")) return;
  button.setAttribute("aria-busy", "true");
  await runAction(() => BUTTON_HANDLERS[button.dataset.action ?? ""]?.(button));
  button.removeAttribute("aria-busy");
}

function handleSheetInput({ target }: Event): void {
  if (!(target instanceof HTMLInputElement)) return;
  getElement("#sheet [role=alert]").textContent = "";
  const cartRow = target.closest<HTMLElement>("[data-line]");
  if (cartRow) void runAction(() => saveCartRow(cartRow));
  if (target.dataset.group) enforceSingleChoice(target);
}

function handleSubmit(event: Event): void {
  event.preventDefault();
  void runAction(() => submitDishForm(getElement("#sheet form")));
}

document.addEventListener("click", handleClick);
document.addEventListener("submit", handleSubmit);
document.addEventListener("visibilitychange", pollStatus);
document.getElementById("sheet")?.addEventListener("input", handleSheetInput);
getElement(".filters").addEventListener("input", applyFilters);
initializeMenu();
void pollStatus();
