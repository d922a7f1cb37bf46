import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from "../support/browser";
import { addTickets } from "../support/order-lines";
import { buildLine, buildTableOrder } from "../support/sample-data";
import { expect, test } from "./fixtures";
import { getTicketCard, getTicketCards, pressCardButton } from "./screens/kitchen";
import { waitForSavedQueries } from "./screens/network";

/** Returns a getter for the titles of the cards that have rendered since. React replaces a node's props on render. */
async function trackCardRenders(page: Page) {
  const tracker = await page.evaluateHandle(() => {
    const getProps = (card: Element) =>
      Object.entries(card).find(([key]) => key.startsWith("__reactProps"))?.[1];
    const cards = [...document.querySelectorAll('[data-testid="ticket-card"]')];
    const initialProps = cards.map(getProps);
    return () =>
      cards
        .filter((card, index) => getProps(card) !== initialProps[index])
        .map((card) => card.querySelector('[role="heading"]')?.textContent);
  });
  return () => tracker.evaluate((listRenderedTitles) => listRenderedTitles());
}

test("with 200 tickets, neither a clock tick nor one card's move renders another card", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.writeDocuments((transaction) => addTickets(transaction, 200));
  const kitchen = await openDevice(restaurant.getEmail("kitchen"), { viewport: TABLET_VIEWPORT });
  const card = getTicketCard(kitchen, "Table 0");
  const timer = card.getByRole("timer");
  await waitForSavedQueries(kitchen, ["liveLines", "staff"]);
  await expect(timer).not.toHaveText(await timer.innerText());
  const listRenderedTitles = await trackCardRenders(kitchen);

  await expect(timer).not.toHaveText(await timer.innerText());
  expect(await listRenderedTitles()).toEqual([]);

  await pressCardButton(card, "Start");
  await expect(card).toContainText("Preparing");
  await expect(card).not.toContainText("Sending");
  expect(await listRenderedTitles()).toEqual(["Table 0"]);
  expect(await getTicketCards(kitchen).count()).toBeLessThan(40);
});

test("a card shrinks to its content when the grid changes to one column", async ({
  restaurant,
  openDevice,
}) => {
  const longTicketLines = range(4).map((index) => buildLine("dal", { note: `Note ${index}` }));
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("cola")]));
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", longTicketLines));
  const kitchen = await openDevice(restaurant.getEmail("kitchen"), { viewport: TABLET_VIEWPORT });
  const getCardHeight = async (text: string) => (await getTicketCard(kitchen, text).boundingBox())?.height;
  const rowHeight = (await getCardHeight("Dal Makhani"))!;
  await expect.poll(() => getCardHeight("Cola")).toBe(rowHeight);

  await kitchen.setViewportSize(PHONE_VIEWPORT);

  await expect.poll(() => getCardHeight("Cola")).toBeLessThan(rowHeight);
});
