import { fetchHtml } from "./api.web";
import { addLine } from "./cart.web";
import { closeSheet, getAncestor, getElement, getText, listElements, openSheet } from "./dom.web";

export async function openDish(button: HTMLElement): Promise<void> {
  openSheet(await fetchHtml(`/dishes/${getAncestor(button, "[data-dish]").dataset.dish}`));
}

/** Adds one portion of a dish that has no modifiers. */
export function addDish(button: HTMLElement): void {
  const row = getAncestor(button, "[data-dish]");
  addLine({ dishKey: row.dataset.dish ?? "", name: getText("h3", row), qty: 1, selections: [], note: "" });
}

/** In a group that allows one choice, checking `input` clears the others. */
export function enforceSingleChoice(input: HTMLInputElement): void {
  const group = getAncestor(input, "fieldset");
  if (group.dataset.max !== "1") return;
  for (const option of listElements<HTMLInputElement>(":checked", group)) option.checked = option === input;
}

function isGroupValid(group: HTMLElement): boolean {
  const count = listElements(":checked", group).length;
  if (count === 0) return !group.hasAttribute("data-required");
  return count >= Number(group.dataset.min) && count <= Number(group.dataset.max);
}

export function submitDishForm(form: HTMLFormElement): void {
  const invalidGroup = listElements("fieldset", form).find((group) => !isGroupValid(group));
  if (invalidGroup) {
    invalidGroup.scrollIntoView({ block: "nearest" });
    throw new Error(invalidGroup.dataset.error);
  }
  addLine({
    dishKey: form.dataset.dishKey ?? "",
    name: getText("h2", form),
    qty: getElement<HTMLInputElement>("[name=qty]", form).valueAsNumber,
    selections: listElements<HTMLInputElement>(":checked", form).map(({ dataset, value }) => ({
      groupId: dataset.group ?? "",
      optionName: value,
    })),
    note: getElement<HTMLInputElement>("[name=note]", form).value.trim(),
  });
  closeSheet();
}
