import { isEqual, range, sortBy, sumBy, uniq, xorWith } from "es-toolkit";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { getCollectionPath } from "@/core/common/collection";
import type { Command } from "@/core/common/command";
import type { Query } from "@/core/common/query";
import { receiptCollection } from "@/core/common/receipt";
import { dayTotalsCollection } from "@/core/ledger/models/sales-totals.model";
import { currentShiftCollection, shiftCollection } from "@/core/ledger/models/shift.model";
import { stockItemCollection, type StockItem } from "@/core/menu/models/stock-item.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { returnedLineCollection } from "@/core/orders/models/returned-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { getSessionQueries } from "@/core/registry/session-queries";
import { tableCollection } from "@/core/tables/models/table.model";
import { readQuery } from "@/functions/store/read-query";
import type { EmulatorDevice } from "../support/emulator-device";
import type { EmulatorRestaurant } from "../support/emulator-restaurant";
import { waitUntil } from "../support/wait-until";
import type { SoakDevice } from "./soak-device";

export interface Finding {
  kind: "lost" | "doubled" | "mismatched";
  description: string;
}

/** Compares the devices' own records with what Firestore holds. */
export class SoakAudit {
  private readonly findings: Finding[] = [];

  constructor(
    private readonly restaurant: EmulatorRestaurant,
    private readonly devices: SoakDevice[],
    private readonly initialStock: StockItem[],
  ) {}

  async collectFindings() {
    this.checkOutcomes();
    await this.checkDeviceViews();
    await this.checkCommandOrder();
    await this.checkEffects();
    await this.checkStock();
    await this.checkTabs();
    await this.checkLedger();
    return this.findings;
  }

  private expectEqual(description: string, actual: unknown, expected: unknown) {
    if (isEqual(actual, expected)) return;
    this.findings.push({
      kind: "mismatched",
      description: `${description}: ${JSON.stringify({ actual, expected }).slice(0, 400)}`,
    });
  }

  private listCommands<Payload, Result, Input>(command: Command<Payload, Result, Input>) {
    return this.devices.flatMap(({ issuedEntries, outcomesById }) =>
      issuedEntries
        .filter(({ type }) => type === command.type)
        .map(({ id, payload }) => ({
          payload: payload as Payload,
          isApplied: outcomesById.get(id)?.status === "applied",
        })),
    );
  }

  private listAppliedPayloads<Payload, Result, Input>(command: Command<Payload, Result, Input>) {
    return this.listCommands(command).flatMap(({ payload, isApplied }) => (isApplied ? [payload] : []));
  }

  /** Every command was applied, or is still shown on its device as rejected. */
  private checkOutcomes() {
    for (const { device, issuedEntries, outcomesById } of this.devices) {
      const visibleIds = new Set(device.session.outbox.getEntries().map(({ id }) => id));
      for (const { id, type } of issuedEntries) {
        const outcome = outcomesById.get(id);
        if (outcome?.status === "applied") continue;
        if (!outcome || !visibleIds.has(id) || outcome.rejection.code === "common.internalError") {
          this.findings.push({
            kind: "lost",
            description: `${type} ${id} was neither applied nor rejected with a reason`,
          });
        }
      }
    }
  }

  private async checkDeviceViews() {
    for (const [index, soakDevice] of this.devices.entries()) {
      const { device } = soakDevice;
      await soakDevice.setListening(true);
      const isCaughtUp = () => !device.client.liveQueries.isBehindServer();
      const hasRecovered = await waitUntil("the listeners recover", isCaughtUp, 90_000).catch(() => false);
      this.expectEqual(`Unaided recovery of device ${index}`, hasRecovered, true);
      // When one client's stream is cut during a commit, the emulator fails to notify the other clients.
      await device.environment.backend.restartListeners();
      for (const query of getSessionQueries(this.restaurant.id, device.client.actor.role)) {
        await this.checkQueryView(device, query, `${query.collection.name} on device ${index}`);
      }
    }
  }

  private async checkQueryView(device: EmulatorDevice, query: Query, description: string) {
    const storedDocuments = await readQuery(this.restaurant.services, this.restaurant.id, query);
    const listDifferences = () =>
      xorWith(device.readDocuments(query), storedDocuments, isEqual).map(({ id }) => id);
    const waitForMatch = (timeoutMs: number) =>
      waitUntil("the view is current", () => listDifferences().length === 0, timeoutMs).catch(() => false);
    if (await waitForMatch(10_000)) return;

    // The emulator can leave the SDK's own result wrong. A restart opens new listeners and keeps the app's data.
    if (isEqual(device.readDocuments(query), await device.readSdkResult(query))) {
      console.log(
        `The Firestore SDK delivered a wrong result for ${description}: ${listDifferences().length} documents differ`,
      );
      await device.restartApp();
      await waitForMatch(30_000);
    }
    this.expectEqual(`Differing documents of ${description}`, listDifferences(), []);
  }

  private async checkCommandOrder() {
    const path = getCollectionPath(this.restaurant.id, receiptCollection.name);
    const { docs } = await this.restaurant.services.firestore.collection(path).get();
    const committedIds = sortBy(docs, [({ createTime }) => createTime.valueOf()]).map(({ id }) => id);
    this.devices.forEach(({ issuedEntries }, index) => {
      const issuedIds = issuedEntries.map(({ id }) => id);
      this.expectEqual(
        `Commit order of device ${index}`,
        committedIds.filter((id) => issuedIds.includes(id)),
        issuedIds,
      );
    });
  }

  /** Staff enter a rejected command again, so one that was stored anyway counts as doubled. */
  private async checkEffects() {
    const storedDocuments = [
      ...(await this.restaurant.listDocuments(orderLineCollection)),
      ...(await this.restaurant.listDocuments(returnedLineCollection)),
      ...(await this.restaurant.listDocuments(paymentCollection)),
    ];
    const expectedIds = new Set([
      ...this.listAppliedPayloads(sendOrderCommand).flatMap(({ lines }) => lines.map(({ id }) => id)),
      ...this.listAppliedPayloads(takePaymentCommand).map(({ paymentId }) => paymentId),
    ]);
    for (const { id } of storedDocuments) {
      if (!expectedIds.delete(id))
        this.findings.push({
          kind: "doubled",
          description: `${id} is stored more often than it was acknowledged`,
        });
    }
    for (const id of expectedIds)
      this.findings.push({ kind: "lost", description: `${id} was acknowledged and is not stored` });
    for (const { payload, isApplied } of this.listCommands(takePaymentCommand)) {
      if (!isApplied)
        this.findings.push({ kind: "lost", description: `Payment ${payload.paymentId} was rejected` });
    }
  }

  private async checkStock() {
    const excludedLineIds = new Set([
      ...(await this.restaurant.listDocuments(returnedLineCollection)).map(({ id }) => id),
      ...this.listAppliedPayloads(voidLineCommand).map(({ lineId }) => lineId),
    ]);
    // A line that was consumed offline is accepted even if stock is short, and deducts only what was left.
    const storedLines = await this.restaurant.listDocuments(orderLineCollection);
    const partialUsage = new Map(
      storedLines
        .filter(({ reviewFlag }) => reviewFlag)
        .map(({ id, stockUsage }) => [id, stockUsage?.qtyMilli]),
    );
    const sentLines = this.listAppliedPayloads(sendOrderCommand)
      .flatMap(({ lines }) => lines)
      .filter(({ id }) => !excludedLineIds.has(id));

    for (const { id, qtyMilli } of this.initialStock) {
      const lines = sentLines.filter(({ itemId }) => `${itemId}-stock` === id);
      const usedMilli = sumBy(lines, (line) => partialUsage.get(line.id) ?? line.qty * 1000);
      this.expectEqual(
        `Stock of ${id}`,
        (await this.restaurant.getDocument(stockItemCollection, id)).qtyMilli,
        qtyMilli - usedMilli,
      );
    }
  }

  private async checkTabs() {
    const tabs = await this.restaurant.listDocuments(tabCollection);
    const lines = await this.restaurant.listDocuments(orderLineCollection);
    const payments = await this.restaurant.listDocuments(paymentCollection);
    for (const { id, subtotal, paid } of tabs) {
      const billedLines = lines.filter(({ tabId, voided }) => tabId === id && !voided);
      this.expectEqual(
        `Subtotal of tab ${id}`,
        subtotal,
        sumBy(billedLines, ({ qty, unitPrice }) => qty * unitPrice),
      );
      const tabPayments = payments.filter(({ tabId }) => tabId === id);
      this.expectEqual(
        `Paid amount of tab ${id}`,
        paid,
        sumBy(tabPayments, ({ amount, excess }) => amount - excess),
      );
    }
    for (const { id, currentTabId } of await this.restaurant.listDocuments(tableCollection)) {
      const openTabIds = tabs
        .filter(({ tableId, state }) => tableId === id && state === "open")
        .map((tab) => tab.id);
      this.expectEqual(`Open tabs of ${id}`, openTabIds, currentTabId ? [currentTabId] : []);
    }
    const invoiceNumbers = tabs
      .filter(({ state }) => state === "closed")
      .map(({ invoiceNumber }) => String(invoiceNumber).split("/"));
    for (const series of uniq(invoiceNumbers.map(([prefix]) => prefix))) {
      const serials = invoiceNumbers
        .filter(([prefix]) => prefix === series)
        .map(([, serial]) => Number(serial));
      this.expectEqual(
        `Invoice numbers of ${series}`,
        serials.sort((a, b) => a - b),
        range(1, serials.length + 1),
      );
    }
  }

  private async checkLedger() {
    const payments = this.listAppliedPayloads(takePaymentCommand);
    const closedTabs = (await this.restaurant.listDocuments(tabCollection)).filter(
      ({ state }) => state === "closed",
    );
    const sumTaken = (method: string) =>
      sumBy(payments, ({ tender, amount }) => (tender.method === method ? amount : 0));
    const expected = {
      cash: sumTaken("cash"),
      card: sumTaken("card"),
      revenue: sumBy(closedTabs, ({ paid, total }) => Math.min(paid, total)),
    };
    const periods = {
      shifts: [
        ...(await this.restaurant.listDocuments(shiftCollection)),
        ...(await this.restaurant.listDocuments(currentShiftCollection)),
      ],
      days: await this.restaurant.listDocuments(dayTotalsCollection),
    };
    for (const [name, documents] of Object.entries(periods)) {
      const totals = documents.map((document) => document.totals);
      const sumMethod = (method: string) => sumBy(totals, ({ byMethod }) => byMethod[method] ?? 0);
      this.expectEqual(
        `Totals of the ${name}`,
        {
          cash: sumMethod("cash"),
          card: sumMethod("card"),
          revenue: sumBy(totals, ({ revenue }) => revenue),
        },
        expected,
      );
    }
  }
}
