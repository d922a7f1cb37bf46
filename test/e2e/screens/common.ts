import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

/** Inactive tabs and covered screens stay mounted. This excludes their elements from `locator`. */
export function filterActive(locator: Locator) {
  return locator.and(locator.page().locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export function getText(scope: Page | Locator, text: string | RegExp) {
  return filterActive(scope.getByText(text, { exact: true }));
}

/** The topmost sheet. */
export function getSheet(page: Page) {
  return page.getByRole("dialog").last();
}

export async function openNavigationTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

export async function openFromHub(page: Page, title: string) {
  await openNavigationTab(page, "More");
  await getButton(page, new RegExp(`^${title} `)).click();
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
}

/** It polls, because a toast that fades during a scan has too little contrast at that instant. */
export async function expectNoAccessibilityViolations(page: Page) {
  await expect.poll(() => listAccessibilityViolations(page), { timeout: 60_000 }).toEqual([]);
}
