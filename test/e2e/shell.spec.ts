import { readdirSync } from "node:fs";
import { SINGLETON_ID } from "@/core/common/collection";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import { currentShiftCollection } from "@/core/ledger/models/shift.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import type { EmulatorRestaurant } from "../support/emulator-restaurant";
import {
  buildCashPayment,
  buildLine,
  buildTableOrder,
  createTestId,
  linkStock,
} from "../support/sample-data";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  filterActive,
  getButton,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { getTable, seatTable } from "./screens/floor";
import { addDish, getDraftTotal } from "./screens/pos";
import { signInWithMailedCode } from "./screens/sign-in";

const CRASH_TITLE = "This screen stopped working";
/** These lead an owner to Home. */
const REDIRECTED_ROUTES = ["/", "/+not-found", "/sign-in", "/welcome"];

function listOwnerRoutes() {
  return readdirSync("app", { recursive: true, encoding: "utf8" })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, "")}`)
    .filter((route) => !REDIRECTED_ROUTES.includes(route));
}

/** Adds a closed shift with a sale, an open tab and a stock item. Returns a value for each route parameter. */
async function createRouteData(restaurant: EmulatorRestaurant): Promise<Record<string, string>> {
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "dal", 3));
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("paid-tab", [buildLine("dal")]));
  await restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("paid-tab", 26_250));
  const { shiftId } = await restaurant.getDocument(currentShiftCollection, SINGLETON_ID);
  await restaurant.runCommand("manager", closeShiftCommand, { shiftId, cashCounted: 26_000 });
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("open-tab", [buildLine("dal")]));
  return {
    itemId: "biryani",
    shiftId,
    staffId: restaurant.userIds.waiter,
    stockItemId: "dal-stock",
    tabId: "open-tab",
  };
}

test("every route opens from its link with no accessibility violation", async ({
  restaurant,
  openDevice,
}) => {
  test.slow();
  const newUserPage = await openDevice(null);
  await expect(getButton(newUserPage, "Send code")).toBeVisible();
  await expectNoAccessibilityViolations(newUserPage);
  await signInWithMailedCode(newUserPage, `${createTestId()}@example.com`);
  await expect(getButton(newUserPage, "Create restaurant")).toBeVisible();
  await expectNoAccessibilityViolations(newUserPage);

  const parameters = await createRouteData(restaurant);
  const page = await openDevice(restaurant.getEmail("owner"));
  for (const route of listOwnerRoutes()) {
    await test.step(route, async () => {
      const path = route.replace(/\[(\w+)\]/, (_match, name) => parameters[name]!);
      await page.goto(path);
      await expect(filterActive(page.getByRole("heading")).first()).toBeVisible();
      await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
      await expect(page).toHaveURL(path);
      await expect(getText(page, CRASH_TITLE)).toHaveCount(0);
      await expectNoAccessibilityViolations(page);
    });
  }
});

test("a crashed screen offers a way back and keeps the draft", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("owner"));
  await seatTable(page, "1");
  await addDish(page, "Dal Makhani");
  await expect(getDraftTotal(page)).toContainText("₹250.00");
  // The Restaurant screen formats each timezone name while it renders.
  await page.evaluate(() => {
    const replaceAll = new Proxy(String.prototype.replaceAll, {
      apply(original, text, parameters) {
        if (text === "Asia/Kolkata") throw new Error("Injected render failure");
        return Reflect.apply(original, text, parameters);
      },
    });
    Object.assign(String.prototype, { replaceAll });
  });

  await openFromHub(page, "Restaurant");
  await expect(getText(page, CRASH_TITLE)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Back to the start").click();

  await expect(page).toHaveURL("/home");
  await openNavigationTab(page, "Floor");
  await getTable(page, "1").click();
  await getButton(page, "Add dishes").click();
  await expect(getDraftTotal(page)).toContainText("₹250.00");
});

test("the web export has a favicon", async ({ request }) => {
  const response = await request.get("/favicon.ico");

  expect(response.headers()["content-type"]).toMatch(/^image\//);
});
