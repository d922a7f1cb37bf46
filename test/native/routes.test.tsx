import { readdirSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import { createBusyRestaurant, navigateTo, renderApp } from "./render-app";

/** Each route of an owner, with a text that its loaded screen shows. */
const OWNER_ROUTES: Record<string, string | RegExp> = {
  "/": "₹262.50",
  "/+not-found": "₹262.50",
  "/activity": "Activity log",
  "/bill-settings": /GSTIN/,
  "/close-shift": /Table 1/,
  "/current-shift": "₹262.50",
  "/delivery": /Platform A/,
  "/floor": "₹210.00",
  "/guest-qr": "Guest QR",
  "/home": "₹262.50",
  "/kitchen": "Paneer Tikka",
  "/menu": "Dal Makhani",
  "/menu/categories": "Drinks",
  "/menu/dish/[itemId]": "Dish name",
  "/menu/import": "Choose CSV file",
  "/menu/new-dish": "Dish name",
  "/menu/photo": "Suggest from photo",
  "/menu/stations": "Grill",
  "/more": "Kitchen Display",
  "/new-restaurant": /restaurant/,
  "/offers": "Offers & Hours",
  "/orders": "₹210.00",
  "/payment-review": /review/i,
  "/plan": "Plan",
  "/pos": "Dal Makhani",
  "/queue": "Nothing is waiting",
  "/reports": "Dal Makhani",
  "/reservations": "Reservations",
  "/restaurant": "Timezone",
  "/settings": "Sign out",
  "/shifts/[shiftId]": /shift/i,
  "/stock": "Paneer Tikka",
  "/stock/[stockItemId]": "Paneer Tikka",
  "/switch-restaurant": /Owner/,
  "/tab/[tabId]": /Paneer Tikka/,
  "/tables": "Table 6",
  "/team": "Captain",
  "/team/[staffId]": "Waiter",
};
const ROUTE_PARAMETERS: Record<string, string> = {
  itemId: "biryani",
  shiftId: "missing",
  stockItemId: "tikka-stock",
  tabId: "open-tab",
  staffId: "waiter",
};

test("these tests cover every route file", () => {
  const routeFiles = readdirSync("app", { recursive: true, encoding: "utf8" }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file),
  );
  const routes = routeFiles.map(
    (file) => `/${file.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.tsx$/, "")}`,
  );
  expect(routes.sort()).toEqual([...Object.keys(OWNER_ROUTES), "/sign-in", "/welcome"].sort());
});

test.each(Object.entries(OWNER_ROUTES))("%s renders", async (route, expectedText) => {
  renderApp(createBusyRestaurant(), "owner");
  await screen.findByTestId("home-revenue");
  await navigateTo(route.replace(/\[(\w+)\]/, (_match, name) => ROUTE_PARAMETERS[name]!));
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test("/sign-in renders", async () => {
  renderApp(createBusyRestaurant(), null);
  expect(await screen.findByText("Send code")).toBeTruthy();
});

test("/welcome renders", async () => {
  const restaurant = createBusyRestaurant();
  restaurant.writeDocuments((transaction) =>
    transaction.update(staffCollection, "waiter", { active: false }),
  );
  renderApp(restaurant, "waiter");
  expect(await screen.findByText("No active staff access")).toBeTruthy();
});

test("a waiter sends an order through the native sheet and SQLite storage", async () => {
  const restaurant = createBusyRestaurant();
  renderApp(restaurant, "waiter");
  fireEvent.press(await screen.findByTestId("table-2"));
  fireEvent.press(await screen.findByLabelText("2 guests"));
  fireEvent.press(await screen.findByLabelText("Add Cola"));
  fireEvent.press(await screen.findByText("Send"));
  await waitFor(() =>
    expect(restaurant.listDocuments(orderLineCollection).at(-1)).toMatchObject({
      itemId: "cola",
      tabLabel: "2",
    }),
  );
});
