import { beforeEach, expect, test } from "vitest";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { saveBillSettingsCommand } from "@/core/payments/commands/save-bill-settings.command";
import { invoiceCollection } from "@/core/payments/models/bill.model";
import { splitGst } from "@/core/payments/rules/build-bill";
import { buildBillSettings } from "../../support/bill-settings";
import { buildLine } from "../../support/sample-data";
import { PaymentFixture, TAB_ID } from "./payment-fixture";

let fixture: PaymentFixture;

beforeEach(() => {
  fixture = new PaymentFixture();
});

function saveSettings(fields?: Parameters<typeof buildBillSettings>[0]) {
  fixture.runCommand("manager", saveBillSettingsCommand, buildBillSettings(fields));
}

function settleTab() {
  fixture.payCash(fixture.getTab().balance);
  return fixture.getDocument(invoiceCollection, TAB_ID);
}

test.each([
  ["taxInvoice", 5, {}],
  ["plain", 5, { gstin: "" }],
  ["billOfSupply", 0, { isComposition: true }],
])("the invoice kind is %s at %i%% tax with the settings %j", (expectedKind, taxPct, fields) => {
  fixture = new PaymentFixture({ taxPct });
  saveSettings(fields);
  fixture.sendLines(buildLine("tikka"));
  expect(settleTab()).toMatchObject({ kind: expectedKind, invoiceNumber: "26-27/000001" });
});

test("an issued invoice does not change with the settings", () => {
  saveSettings();
  fixture.sendLines(buildLine("tikka"));
  const invoice = settleTab();
  saveSettings({ legalName: "Renamed", gstin: "" });
  expect(fixture.getDocument(invoiceCollection, TAB_ID)).toEqual(invoice);
});

test("the payments of a split share one invoice", () => {
  fixture.sendLines(buildLine("tikka"));
  fixture.splitEqually(2);
  fixture.payCash(10_500, 0);
  fixture.payCash(10_500, 1);
  expect(fixture.listDocuments(invoiceCollection)).toMatchObject([{ total: 21_000 }]);
});

test("three lines of ₹10.10 at 5% have ₹1.52 of tax on the tab, the invoice and the totals", () => {
  for (const price of [1010, 1010, 1010]) fixture.sendDishPricedAt(price);
  expect([settleTab().tax, fixture.getTab().tax, fixture.getShiftTotals().tax]).toEqual([152, 152, 152]);
});

test("SGST takes the extra paisa of an odd tax", () => {
  expect(splitGst(153)).toEqual({ cgst: 76, sgst: 77 });
});

test("an invoice combines repeats of a dish", () => {
  fixture.sendLines(buildLine("naan", { qty: 2 }));
  fixture.sendLines(buildLine("naan"));
  expect(settleTab().lines).toMatchObject([{ name: "Butter Naan", qty: 3 }]);
});

test("an invoice omits voided lines", () => {
  fixture.sendLines(buildLine("naan"), buildLine("dal", { id: "dal" }));
  fixture.runCommand("manager", voidLineCommand, { lineId: "dal", qty: 1, reason: "Mistake" });
  expect(settleTab().lines).toMatchObject([{ name: "Butter Naan" }]);
});

test("the rounding setting rounds a new tab to the rupee and keeps the difference", () => {
  saveSettings({ roundsTotals: true });
  fixture.sendLines(buildLine("naan"));
  expect(settleTab()).toMatchObject({ tax: 250, rounding: 50, total: 5300 });
});

test("the composition scheme is rejected while the restaurant charges tax", () => {
  expect(() => saveSettings({ isComposition: true })).toThrow("bill.compositionHasTax");
});

test("only a change of UPI ID is logged", () => {
  saveSettings({ upiId: "first@bank" });
  saveSettings({ upiId: "first@bank", footerNote: "Welcome" });
  expect(fixture.listAuditedReceipts()).toMatchObject([{ audit: { subject: "first@bank" } }]);
});

test.each([
  { gstin: "27AAAAA0000A1" },
  { fssaiNumber: "123" },
  { upiId: "owner@bank&am=1" },
  { address: "" },
  { upiMode: "manual", upiId: "" },
] as const)("the settings %j are rejected", (fields) => {
  expect(() => saveSettings(fields)).toThrow("common.invalidInput");
});
