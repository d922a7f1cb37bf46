import { html } from "hono/html";
import { LIMITS } from "@/core/common/limits";
import type { ModifierGroup } from "@/core/menu/models/modifier.model";
import { getMinimumSelectionCount } from "@/core/menu/rules/modifiers";
import type { GuestContext } from "../guest-context";
import type { GuestDish } from "../guest-menu";
import {
  formatPrice,
  getPageImageUrl,
  renderDishPrice,
  renderSheetHeader,
  renderStepper,
  type Markup,
} from "./elements";

function describeSelectionRange({ t }: GuestContext, min: number, max: number): string {
  if (min === 0) return t("page.modifiers.upTo", { max });
  return min === max ? t("page.modifiers.exactly", { min }) : t("page.modifiers.between", { min, max });
}

function renderModifierGroup(guest: GuestContext, group: ModifierGroup): Markup {
  const min = getMinimumSelectionCount(group);
  const range = describeSelectionRange(guest, min, group.max);
  // A radio button cannot be cleared, so an optional single choice uses checkboxes.
  const inputType = group.required && group.max === 1 ? "radio" : "checkbox";
  const options = group.options.map(
    ({ name, priceDelta }) =>
      html`<label>
        <input type="${inputType}" name="group-${group.id}" value="${name}" data-group="${group.id}" />
        <span>${name}</span>
        ${priceDelta > 0 && "+"}${priceDelta !== 0 && formatPrice(guest, priceDelta)}
      </label>`,
  );
  return html`<fieldset
    data-min="${min}"
    data-max="${group.max}"
    data-error="${group.name}: ${range}"
    ${group.required && "data-required"}
  >
    <legend>
      ${group.name}
      <small
        >${guest.t(group.required ? "page.modifiers.required" : "page.modifiers.optional")} · ${range}</small
      >
    </legend>
    ${options}
  </fieldset>`;
}

export function renderDishSheet(guest: GuestContext, dish: GuestDish): Markup {
  const { t } = guest;
  return html`<form data-dish-key="${dish.key}">
    ${renderSheetHeader(guest, dish.name)}
    <div class="sheet-body">
      ${dish.imageId && html`<img src="${getPageImageUrl(guest, dish.imageId)}" alt="" />`}
      <div>
        ${renderDishPrice(guest, dish)}
        <p>${dish.description}</p>
      </div>
      ${dish.modifierGroups.map((group) => renderModifierGroup(guest, group))}
      <label class="field">
        ${t("page.note")}
        <input
          type="text"
          name="note"
          maxlength="${LIMITS.noteLength}"
          placeholder="${t("pos:dish.notePlaceholder")}"
          autocomplete="off"
        />
      </label>
    </div>
    <footer>
      <p class="notice danger" role="alert"></p>
      ${renderStepper(guest, t("pos:dish.quantity"), 1, 1)}
      <button class="primary">${t("page.addToOrder")}</button>
    </footer>
  </form>`;
}
