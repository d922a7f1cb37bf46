import { range } from "es-toolkit";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import type { Command } from "@/core/common/command";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { liveLinesQuery, openTabsQuery } from "@/core/orders/queries/order.queries";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import type { EmulatorDevice } from "../support/emulator-device";
import { buildCashPayment, buildLine, buildTableOrder, createTestId } from "../support/sample-data";
import type { SeededRandom } from "../support/seeded-random";

/** Chooses a command from what `device` shows, which may be stale, or returns nothing if none applies. */
type Action = (
  device: EmulatorDevice,
  random: SeededRandom,
) => { command: Command; payload: unknown } | undefined;

const openTable: Action = (device, random) => {
  const table = random.drawItem(device.readDocuments(tablesQuery).filter(({ state }) => state === "free"));
  return (
    table && { command: openTableCommand, payload: { tabId: createTestId(), tableId: table.id, covers: 2 } }
  );
};

const sendOrder: Action = (device, random) => {
  const table = random.drawItem(device.readDocuments(tablesQuery));
  const items = device
    .readDocuments(menuItemsQuery)
    .filter(({ available, modifierGroups }) => available && modifierGroups.length === 0);
  if (!table || items.length === 0) return undefined;
  const addedAt = device.syncClient.clock.getTime();
  const lines = range(random.drawInteger(1, 3)).map(() =>
    buildLine(random.drawItem(items)!.id, { qty: random.drawInteger(1, 3), addedAt }),
  );
  return {
    command: sendOrderCommand,
    payload: buildTableOrder(table.currentTabId ?? createTestId(), lines, table.id),
  };
};

const advanceLines: Action = (device, random) => {
  const lines = device
    .readDocuments(liveLinesQuery)
    .filter(({ status, voided }) => status !== "served" && !voided);
  const status = random.drawItem(["preparing", "ready", "served", "served"]);
  const lineIds = lines.slice(0, 60).map(({ id }) => id);
  return lineIds.length > 0 ? { command: advanceLinesCommand, payload: { lineIds, status } } : undefined;
};

const takePayment: Action = (device, random) => {
  const tab = random.drawItem(device.readDocuments(openTabsQuery).filter(({ balance }) => balance > 0));
  if (!tab) return undefined;
  const amount = random.drawFraction() < 0.7 ? tab.balance : Math.ceil(tab.balance / 2);
  const cashPayment = buildCashPayment(tab.id, amount, amount + random.drawInteger(0, 50_000));
  const cardPayment = { ...cashPayment, tender: { method: "card", providerRef: "4321" } };
  return { command: takePaymentCommand, payload: random.drawFraction() < 0.7 ? cashPayment : cardPayment };
};

const voidLine: Action = (device, random) => {
  const lines = device.readDocuments(liveLinesQuery);
  const line = random.drawItem(
    lines.filter(({ status, voided, isTabOpen }) => status !== "served" && !voided && isTabOpen),
  );
  return (
    line && {
      command: voidLineCommand,
      payload: { lineId: line.id, qty: line.qty, reason: "Ordered by mistake" },
    }
  );
};

const ACTION_WEIGHTS: [Action, number][] = [
  [openTable, 2],
  [sendOrder, 8],
  [advanceLines, 4],
  [takePayment, 4],
  [voidLine, 3],
];

export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => range(weight).map(() => action));
