import { beforeEach, describe, expect, test, vi } from "vitest";
import type { Role } from "@/core/common/permissions";
import { systemClock } from "@/core/common/time";
import { diffLines, getKitchenEventId, hasBecomeReady } from "@/core/kitchen/rules/line-events";
import { buildOrderAlert } from "@/core/kitchen/rules/order-alert";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { liveLinesQuery } from "@/core/orders/queries/order.queries";
import { staffCollection, type Staff } from "@/core/staff/models/staff.model";
import { playSound } from "@/helpers/adapters/sound/play-sound";
import { observeLineChanges } from "@/presentation/alerts/lib/observe-line-changes";
import { playSoundForEvents } from "@/presentation/alerts/lib/play-alert-sound";
import { useDeviceSettings } from "@/presentation/settings/store/device-settings.store";
import { buildOrderLine } from "../../support/order-lines";
import { createTestId } from "../../support/sample-data";

vi.mock("expo-localization", () => ({ getLocales: () => [] }));
vi.mock("@/helpers/adapters/sound/play-sound", () => ({ playSound: vi.fn(async () => "started") }));

describe("sounds", () => {
  beforeEach(() => {
    vi.clearAllMocks();
    useDeviceSettings.setState({ sound: "pager" });
  });

  test("an event that arrives three times plays the chosen sound once", () => {
    for (const eventId of Array(3).fill(createTestId())) playSoundForEvents([eventId]);

    expect(playSound).toHaveBeenCalledExactlyOnceWith("pager");
  });

  test("events that arrive together share one sound", () => {
    playSoundForEvents([createTestId(), createTestId()]);

    expect(playSound).toHaveBeenCalledOnce();
  });

  test("a silent device plays nothing", () => {
    useDeviceSettings.setState({ sound: "silent" });
    playSoundForEvents([createTestId()]);

    expect(playSound).not.toHaveBeenCalled();
  });
});

describe("line events", () => {
  const line = buildOrderLine({ id: "line", sendId: "id" });
  const voidedLine = { ...line, voided: true, isVoidUnacknowledged: true };

  test.each<[string, OrderLine | null, OrderLine, string | null]>([
    ["a send", null, line, "send/id"],
    ["a fired course", { ...line, held: true }, line, "fire/id/1"],
    ["a void", line, voidedLine, "void/line"],
    ["a status change", line, { ...line, status: "preparing" }, null],
    ["a table move", voidedLine, { ...voidedLine, tabLabel: "2" }, null],
  ])("the kitchen's event id for %s", (_name, before, after, expectedId) => {
    expect(getKitchenEventId({ before, after })).toBe(expectedId);
  });

  test("a portion that a comp splits off is not a send", () => {
    const changes = diffLines([line], [line, { ...line, id: "portion", comped: true }]);

    expect(changes.map(getKitchenEventId)).toEqual([null]);
  });

  test("a second voided portion of a line is a void", () => {
    const previousLines = [{ ...voidedLine, id: "first" }, line];
    const changes = diffLines(previousLines, [...previousLines, { ...voidedLine, id: "second" }]);

    expect(changes.map(getKitchenEventId)).toEqual(["void/second"]);
  });

  test("a change to a line that is already ready is not a ready event", () => {
    const before = buildOrderLine({ status: "ready" });

    expect(hasBecomeReady({ before, after: { ...before, printCount: 1 } })).toBe(false);
  });
});

describe("observing lines from start-up", () => {
  /** Returns the ids of the lines that are reported when the server sends `results` in order. */
  function listReportedIds(...results: OrderLine[][]) {
    const reportedIds: string[] = [];
    const liveQueries = {
      computeResult: vi.fn().mockReturnValue({ documents: [], isStale: true }),
      observeQuery: vi.fn(),
    };
    observeLineChanges(liveQueries, liveLinesQuery, systemClock, (changes) =>
      reportedIds.push(...changes.map(({ after }) => after.id)),
    );
    const publishResult = liveQueries.observeQuery.mock.lastCall?.[1];
    for (const documents of results) publishResult({ documents, isStale: false });
    return reportedIds;
  }

  test("old lines in the first result are not reported", () => {
    expect(listReportedIds([buildOrderLine({ firedAt: 0 })])).toEqual([]);
  });

  test("a line fired during start-up is reported", () => {
    expect(listReportedIds([buildOrderLine({ id: "new", firedAt: Date.now() + 60_000 })])).toEqual(["new"]);
  });

  test("an old line that arrives later from an offline device is reported", () => {
    expect(listReportedIds([], [buildOrderLine({ id: "late", firedAt: 0 })])).toEqual(["late"]);
  });
});

describe("order alerts", () => {
  const lines = [
    buildOrderLine({ qty: 2 }),
    buildOrderLine({ nameSnapshot: "Cola", station: "Bar", sortIndex: 1 }),
  ];

  test.each<[string, Role, Partial<Staff>, string | undefined]>([
    ["a manager gets every line", "manager", {}, "2 × Butter Naan, 1 × Cola"],
    ["a cook gets the lines of their stations", "kitchen", { stations: ["Bar"] }, "1 × Cola"],
    ["a cook at another station gets nothing", "kitchen", { stations: ["Kitchen"] }, undefined],
    ["the tab's waiter gets every line", "waiter", { id: "waiter" }, "2 × Butter Naan, 1 × Cola"],
    ["another waiter gets nothing", "waiter", {}, undefined],
    ["a deactivated manager gets nothing", "manager", { active: false }, undefined],
  ])("%s", (_name, role, fields, expectedSummary) => {
    const defaults = {
      id: "user",
      restaurantId: "restaurant",
      name: "Asha",
      role,
      stations: [],
      active: true,
    };
    const staff = staffCollection.schema.parse({ ...defaults, ...fields });

    expect(buildOrderAlert(lines, staff)?.summary).toBe(expectedSummary);
  });
});
