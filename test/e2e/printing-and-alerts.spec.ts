import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { buildLine, buildTableOrder } from "../support/sample-data";
import { installFakePrinter, recordSounds } from "./device-output";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getSheet } from "./screens/common";
import { getTable } from "./screens/floor";
import { getTicketCard, pressCardButton } from "./screens/kitchen";
import { waitForSavedQueries } from "./screens/network";
import { completePairing, openSettings } from "./screens/settings";

test("Print KOT pairs a printer, offers a retry after a failure and marks the second copy", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  const printer = await installFakePrinter(kitchen);
  const card = getTicketCard(kitchen, "Paneer Tikka");

  await pressCardButton(card, "Print KOT");
  await expect(getSheet(kitchen)).toContainText("Pair a printer");
  await completePairing(kitchen, "58 mm");
  await expect(card).toContainText("Sent to printer");

  await printer.setAvailable(false);
  await pressCardButton(card, "Reprint KOT");
  await expect(card).toContainText("Print failed");
  await printer.setAvailable(true);
  await pressCardButton(card, "Print failed. Try again");

  await expect.poll(printer.getPages).toHaveLength(3);
  const [, firstCopy, secondCopy] = await printer.getPages();
  expect(firstCopy).toMatch(/width: 48mm.*Paneer Tikka/s);
  expect(firstCopy).not.toContain("REPRINT");
  expect(secondCopy).toContain("REPRINT");
});

test("the chosen sound is previewed, survives a restart and announces an alert that opens its order", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
  const manager = await openDevice(restaurant.getEmail("manager"));
  const getPreviews = await recordSounds(manager);
  await openSettings(manager);
  await manager.getByRole("radio", { name: "Marimba" }).click();
  expect(await getPreviews()).toEqual(["marimba"]);
  await expectNoAccessibilityViolations(manager);

  await waitForSavedQueries(manager, ["staff"]);
  await manager.goto("/floor");
  const getSounds = await recordSounds(manager);
  await expect(getTable(manager, "1")).toContainText("₹");
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("naan"), buildLine("cola")]),
  );

  await getButton(manager, /^New order · Table 1/).click();
  await expect(manager).toHaveURL("/tab/tab");
  expect(await getSounds()).toEqual(["marimba"]);
});
