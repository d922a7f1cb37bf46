import { readdirSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { router, type Href } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { staffCollection } from "@/core/staff/models/staff.model";
import { createBusyRestaurant, renderApp } from "./render-app";

/** A link to each route of a signed-in owner, and a text that only its loaded screen shows. */
const OWNER_ROUTES: Record<string, [href: string, expectedText: string | RegExp]> = {
  "/": ["/", "₹262.50"],
  "/+not-found": ["/no-such-screen", "₹262.50"],
};
