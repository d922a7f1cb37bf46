import type { Page } from "@playwright/test";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import type { SpeechAccess } from "@/core/voice/models/speech-recognizer";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getText } from "./screens/common";
import { seatTable } from "./screens/floor";
import { getDishCard, sendDraft } from "./screens/pos";
import { emitFailure, emitTranscript, getVoiceLine, installRecognizer, speakOrder } from "./screens/voice";

async function openPos(page: Page, access?: SpeechAccess) {
  await installRecognizer(page, access);
  await seatTable(page, "1");
  return page;
}

test("a spoken order is shown live, confirmed and sent", async ({ restaurant, openDevice }) => {
  const waiter = await openPos(await openDevice(restaurant.getEmail("waiter")));

  await getButton(waiter, "Order by voice").click();
  await emitTranscript(waiter, "to butter non");
  await expect(getText(waiter, "to butter non")).toBeVisible();
  expect(await waiter.evaluate(() => window.activeListeningRequest?.hints)).toContain("Butter Naan");
  await emitTranscript(waiter, "to butter non aur ek half chicken biriyani no onion");
  await getButton(waiter, "Done").click();
  await expect(waiter.getByLabel("Kitchen note")).toHaveValue("no onion");
  await expect(waiter.getByTestId("draft-count")).toHaveCount(0);
  await getButton(waiter, "Add 3 items").click();
  await sendDraft(waiter);

  await expect
    .poll(async () =>
      (await restaurant.listDocuments(orderLineCollection)).sort((first, second) => first.qty - second.qty),
    )
    .toMatchObject([
      { itemId: "biryani", qty: 1, note: "no onion", modifiers: [{ name: "Half" }] },
      { itemId: "naan", qty: 2 },
    ]);
});

test("lines are corrected, completed, dropped and extended before they are added", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("manager", setAvailabilityCommand, { itemId: "tikka", available: false });
  const waiter = await openPos(await openDevice(restaurant.getEmail("waiter")));

  await speakOrder(waiter, "chicken biryani, paneer tikka, a cola, two mango lassi and one pizza");
  await expect(getVoiceLine(waiter, "Paneer Tikka")).toContainText("Sold out");
  await expect(getVoiceLine(waiter, "pizza")).toContainText("Not on the menu");
  await expect(getButton(waiter, "Add 2 items")).toBeDisabled();
  await expectNoAccessibilityViolations(waiter);
  await waiter.getByRole("checkbox", { name: /^Full/ }).click();
  await getButton(waiter, "Remove Cola").click();
  await waiter.getByRole("radio", { name: "Sweet Lassi" }).click();
  await getButton(waiter, "Increase Sweet Lassi").click();
  await speakOrder(waiter, "चार बटर नान", "Say more");
  await getButton(waiter, "Add 8 items").click();

  await expect(waiter.getByTestId("draft-count")).toHaveCount(3);
  await expect(getDishCard(waiter, "Sweet Lassi").getByTestId("draft-count")).toHaveText("3");
});

test("a failure keeps what was heard, and discarding adds nothing", async ({ restaurant, openDevice }) => {
  const waiter = await openPos(await openDevice(restaurant.getEmail("waiter")));

  await getButton(waiter, "Order by voice").click();
  await emitTranscript(waiter, "two cola");
  await emitFailure(waiter, "network");
  await expect(getText(waiter, /needs the internet/)).toBeVisible();
  await expect(getVoiceLine(waiter, "Cola")).toBeVisible();
  await getButton(waiter, "Close").click();
  await getButton(waiter, "Discard").click();

  await expect(waiter.getByRole("dialog")).toHaveCount(0);
  await expect(waiter.getByTestId("draft-count")).toHaveCount(0);
});

test("a refused microphone hides the mic and offers the settings", async ({ restaurant, openDevice }) => {
  const waiter = await openPos(await openDevice(restaurant.getEmail("waiter")));

  await getButton(waiter, "Order by voice").click();
  await emitFailure(waiter, "denied");

  await expect(getButton(waiter, "Open settings")).toBeVisible();
  await expect(getButton(waiter, "Order by voice")).toHaveCount(0);
});

test("a device without a recognizer shows no mic and no prompt", async ({ restaurant, openDevice }) => {
  const waiter = await openPos(await openDevice(restaurant.getEmail("waiter")), "unsupported");

  await expect(getDishCard(waiter, "Cola")).toBeVisible();
  await expect(getButton(waiter, /^(Order by voice|Open settings)$/)).toHaveCount(0);
});
