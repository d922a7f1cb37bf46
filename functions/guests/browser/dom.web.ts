const TOAST_DURATION_MS = 6000;

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function getElement<T extends HTMLElement = HTMLElement>(
  selector: string,
  root: ParentNode = document,
): T {
  const element = root.querySelector<T>(selector);
  if (!element) throw new Error(`No element matches selector ${selector}`);
  return element;
}

export function listElements<T extends HTMLElement = HTMLElement>(
  selector: string,
  root: ParentNode = document,
): T[] {
  return Array.from(root.querySelectorAll<T>(selector));
}

export function getAncestor(element: HTMLElement, selector: string): HTMLElement {
  const ancestor = element.closest<HTMLElement>(selector);
  if (!ancestor) throw new Error(`No ancestor matches selector ${selector}`);
  return ancestor;
}

export function getText(selector: string, root: ParentNode): string {
  return getElement(selector, root).textContent.trim();
}

/** Replaces each `data-live` element with the element of the same id in `html`. Inputs keep their focus. */
export function replaceLiveElements(html: string): void {
  const source = new DOMParser().parseFromString(html, "text/html");
  for (const element of listElements("[data-live]", source))
    document.getElementById(element.id)?.replaceWith(element);
}

/** Returns a message that the server translated into the page. */
export function getMessage(name: "unreachable" | "unconfirmed" | "cartFull"): string {
  return getElement("#toast").dataset[name] ?? "";
}

export function showToast(message: string): void {
  const toast = getElement("#toast");
  toast.textContent = message;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.textContent = ""), TOAST_DURATION_MS);
}

/** An open sheet covers the toast, so it shows the error itself. */
export function showError(error: unknown): void {
  const message = error instanceof Error ? error.message : getMessage("unreachable");
  const sheetAlert = document.querySelector("dialog[open] [role=alert]");
  if (sheetAlert) sheetAlert.textContent = message;
  else showToast(message);
}

export function openSheet(html: string): void {
  const sheet = getElement<HTMLDialogElement>("#sheet");
  sheet.innerHTML = html;
  if (!sheet.open) sheet.showModal();
}

export function closeSheet(): void {
  getElement<HTMLDialogElement>("#sheet").close();
}
