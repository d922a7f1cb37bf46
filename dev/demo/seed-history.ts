import { randomUUID } from "node:crypto";
import { randomInt, range, sample } from "es-toolkit";
import { SINGLETON_ID } from "@/core/common/collection";
import type { Query } from "@/core/common/query";
import { addDays, getBusinessDate, getTimestamp, MINUTE_MS, parseLocalDate } from "@/core/common/time";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import { payOutCommand } from "@/core/ledger/commands/move-cash.command";
import { openShiftCommand } from "@/core/ledger/commands/open-shift.command";
import { currentShiftCollection } from "@/core/ledger/models/shift.model";
import { getBusinessDayStart, listDates } from "@/core/common/date-range";
import { calculateExpectedCash } from "@/core/ledger/rules/shift-cash";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { priceRulesQuery } from "@/core/offers/queries/offer.queries";
import { billSettingsQuery } from "@/core/payments/queries/payment.queries";
import { restaurantCollection, type Restaurant } from "@/core/restaurant/models/restaurant.model";
import { getRestaurantQuery } from "@/core/restaurant/queries/restaurant.queries";
import { staffQuery } from "@/core/staff/queries/staff.queries";
import { tableCollection } from "@/core/tables/models/table.model";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import type { FunctionServices } from "@/functions/services";
import { readQuery } from "@/functions/store/read-query";
import { DEMO_RESTAURANT_ID } from "./demo-logins";
import { playVisit, startVisit } from "./demo-visits";
import { HistoryRecorder } from "./history-recorder";
import type { UserIds } from "./create-restaurant";

const HISTORY_DAYS = 30;
const OPENING_FLOAT = 200_000;
const VISIT_DURATION_MS = 40 * MINUTE_MS;
const OPENING_MINUTE = 11 * 60;
const CLOSING_MINUTE = 23 * 60 + 30;
/** Sunday first. */
const VISITS_BY_WEEKDAY = [22, 10, 12, 13, 15, 20, 25];
// A repeated entry is sampled more often.
const PAYMENT_HOURS = [12, 13, 13, 13, 14, 14, 15, 16, 17, 18, 19, 19, 20, 20, 20, 21, 21, 21, 21, 22, 22];
const CASH_VARIANCES = [0, 0, 0, 0, 0, -5000, -1000, 2000];
/** Today has these sales at any hour, so Home is never empty. */
const RECENT_SALE_AGES_MINUTES = [95, 70, 50, 30];
const OPEN_TABLES = [
  { tableId: "table-12", ageMinutes: 28, status: "served" },
  { tableId: "table-9", ageMinutes: 12, status: "ready" },
  { tableId: "table-7", ageMinutes: 7, status: "preparing" },
  { tableId: "table-6", ageMinutes: 2, status: "pending" },
] as const;

function samplePaymentTimes(date: string, timezone: string): number[] {
  const visitCount = (VISITS_BY_WEEKDAY[parseLocalDate(date).day()] ?? 0) + randomInt(4);
  return range(visitCount).map(() =>
    getTimestamp(date, sample(PAYMENT_HOURS) * 60 + randomInt(60), timezone),
  );
}

function playShift(recorder: HistoryRecorder, openedAt: number, paymentTimes: number[]): void {
  recorder.now = openedAt;
  recorder.runCommand("manager", openShiftCommand, { openingFloat: OPENING_FLOAT });
  const reason = sample(["Vegetables", "Milk and curd", "Ice"]);
  recorder.runCommand("manager", payOutCommand, {
    id: randomUUID(),
    amount: randomInt(2, 9) * 10_000,
    reason,
  });
  for (const paidAt of [...paymentTimes].sort((left, right) => left - right)) {
    playVisit(recorder, Math.max(openedAt, paidAt - VISIT_DURATION_MS), Math.max(openedAt, paidAt));
  }
}

function playPastDay(recorder: HistoryRecorder, date: string, { timezone }: Restaurant): void {
  playShift(recorder, getTimestamp(date, OPENING_MINUTE, timezone), samplePaymentTimes(date, timezone));
  recorder.now = getTimestamp(date, CLOSING_MINUTE + randomInt(20), timezone);
  const shift = recorder.getDocument(currentShiftCollection, SINGLETON_ID);
  const cashCounted = Math.max(0, calculateExpectedCash(shift) + sample(CASH_VARIANCES));
  recorder.runCommand("manager", closeShiftCommand, { shiftId: shift.shiftId, cashCounted });
}

function playToday(recorder: HistoryRecorder, now: number, restaurant: Restaurant): void {
  const today = getBusinessDate(now, restaurant);
  const paymentTimes = [
    ...samplePaymentTimes(today, restaurant.timezone).filter((paidAt) => paidAt < now),
    ...RECENT_SALE_AGES_MINUTES.map((ageMinutes) => now - ageMinutes * MINUTE_MS),
  ];
  const firstOrderAt = Math.min(...paymentTimes) - VISIT_DURATION_MS;
  playShift(recorder, Math.max(firstOrderAt, getBusinessDayStart(today, restaurant)), paymentTimes);
  for (const { tableId, ageMinutes, status } of OPEN_TABLES) {
    recorder.now = now - ageMinutes * MINUTE_MS;
    startVisit(recorder, "dineIn", recorder.getDocument(tableCollection, tableId), status);
  }
}

/** Leaves out stock and hours, so that the history neither sells a dish out nor finds the restaurant closed. */
async function loadSetup(services: FunctionServices, recorder: HistoryRecorder): Promise<void> {
  const queries: Query[] = [
    getRestaurantQuery(DEMO_RESTAURANT_ID),
    staffQuery,
    tablesQuery,
    menuItemsQuery,
    priceRulesQuery,
    billSettingsQuery,
  ];
  for (const query of queries) {
    const documents = await readQuery(services, DEMO_RESTAURANT_ID, query);
    recorder.writeDocuments((transaction) => {
      for (const document of documents) transaction.create(query.collection, document);
    });
  }
}

/** Gives the demo restaurant a month of closed shifts, today's sales so far and a few open tables. */
export async function seedDemoHistory(services: FunctionServices, userIds: UserIds): Promise<void> {
  const recorder = new HistoryRecorder(userIds);
  await loadSetup(services, recorder);
  const restaurant = recorder.getDocument(restaurantCollection, DEMO_RESTAURANT_ID);
  const now = services.clock.getTime();
  const today = getBusinessDate(now, restaurant);
  for (const date of listDates({ from: addDays(today, -HISTORY_DAYS), to: addDays(today, -1) })) {
    playPastDay(recorder, date, restaurant);
  }
  playToday(recorder, now, restaurant);
  await recorder.saveChanges(services, DEMO_RESTAURANT_ID);
}
