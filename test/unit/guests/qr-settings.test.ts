import { beforeEach, describe, expect, it } from "vitest";
import { Transaction } from "@/core/common/transaction";
import { createGeneralQrCommand } from "@/core/guests/commands/create-general-qr.command";
import { renewQrTokenCommand } from "@/core/guests/commands/renew-qr-token.command";
import { saveQrAppearanceCommand } from "@/core/guests/commands/save-qr-appearance.command";
import { findGuestLink, getQrSettings } from "@/core/guests/rules/guest-link";
import { tableCollection } from "@/core/tables/models/table.model";
import { renderQrSheet } from "@/presentation/guests/lib/render-qr-sheet";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { createTestId } from "../../support/sample-data";

const generalToken = createTestId();
let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
  restaurant.runCommand("manager", createGeneralQrCommand, { token: generalToken });
});

function findLink(token: string) {
  return findGuestLink(new Transaction(restaurant), token);
}

function saveColors(foreground: string, background: string) {
  restaurant.runCommand("manager", saveQrAppearanceCommand, { foreground, background, logo: null });
}

describe("QR appearance", () => {
  it("saves colours and keeps the general token", () => {
    saveColors("#1e3a8a", "#FFF4DC");
    expect(getQrSettings(new Transaction(restaurant))).toMatchObject({
      foreground: "#1E3A8A",
      background: "#FFF4DC",
      generalToken,
    });
  });

  it("rejects low contrast", () => {
    expect(() => saveColors("#FFD700", "#FFFFFF")).toThrow("guests.unscannableColors");
  });

  it("rejects a light code on a dark background", () => {
    expect(() => saveColors("#FFFFFF", "#000000")).toThrow("guests.unscannableColors");
  });

  it("rejects a colour that is not #RRGGBB", () => {
    expect(() => saveColors("black", "#FFFFFF")).toThrow("common.invalidInput");
  });
});

describe("QR tokens", () => {
  it("ends a table's old link on renewal", () => {
    const { qrToken } = restaurant.getDocument(tableCollection, "table-1");
    const token = createTestId();
    restaurant.runCommand("manager", renewQrTokenCommand, { tableId: "table-1", token });
    expect([findLink(qrToken), findLink(token)]).toMatchObject([null, { table: { id: "table-1" } }]);
  });

  it("ends the old general link on renewal", () => {
    const token = createTestId();
    restaurant.runCommand("manager", renewQrTokenCommand, { tableId: null, token });
    expect([findLink(generalToken), findLink(token)]).toEqual([null, { token, table: null }]);
  });

  it("keeps the general token when a second device creates one", () => {
    restaurant.runCommand("owner", createGeneralQrCommand, { token: createTestId() });
    expect(findLink(generalToken)).not.toBeNull();
  });

  it("rejects a token that another link uses", () => {
    const payload = { tableId: "table-1", token: generalToken };
    expect(() => restaurant.runCommand("manager", renewQrTokenCommand, payload)).toThrow(
      "common.alreadyExists",
    );
  });
});

describe("the print sheet", () => {
  it("escapes names", async () => {
    const entry = { id: "1", tableId: "1", title: "<b>Patio</b>", caption: "", url: "https://example.com" };
    const design = { foreground: "#000000", background: "#FFFFFF", logoUri: undefined };
    expect(await renderQrSheet("Cafe", [entry], design)).toContain("<h2>&lt;b&gt;Patio&lt;/b&gt;</h2>");
  });
});
