import { delay } from "es-toolkit";
import { printAsync } from "expo-print";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { selectTicketsToPrint } from "@/core/kitchen/rules/display-tickets";
import { groupTickets } from "@/core/kitchen/rules/group-tickets";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { printHtml } from "@/helpers/adapters/print/print-html";
import { renderKots } from "@/presentation/printing/lib/kot-markup";
import {
  printFiredTickets,
  printTickets,
  usePrintJobs,
} from "@/presentation/printing/store/print-jobs.store";
import { buildOrderLine } from "../../support/order-lines";
import { createTestId } from "../../support/sample-data";

vi.mock("expo-localization", () => ({ getLocales: () => [] }));
vi.mock("expo-print", () => ({ printAsync: vi.fn() }));
vi.mock("expo-sharing", () => ({}));

describe("KOT", () => {
  function renderLines(...lines: OrderLine[]) {
    return renderKots(groupTickets(lines), "Asia/Kolkata").toString();
  }

  test("Tamil, Hindi and markup in a note all print as typed", () => {
    const markup = renderLines(
      buildOrderLine({ nameSnapshot: "மசாலா தோசை" }),
      buildOrderLine({ nameSnapshot: "पनीर टिक्का", note: "<b>no nuts</b>" }),
    );

    expect(markup).toMatch(/மசாலா தோசை.*पनीर टिक्का.*&lt;b&gt;no nuts&lt;\/b&gt;/s);
  });

  test("each station's page has only its own lines", () => {
    const markup = renderLines(
      buildOrderLine({ nameSnapshot: "Cola", station: "Bar" }),
      buildOrderLine({ nameSnapshot: "Tikka" }),
    );

    const pages = markup.split("<section>").slice(1);
    expect(pages.map((page) => page.match(/Bar|Cola|Grill|Tikka/g))).toEqual([
      ["Bar", "Cola"],
      ["Grill", "Tikka"],
    ]);
  });

  test.each<[string, Partial<OrderLine>]>([
    ["REPRINT", { printCount: 1 }],
    ["HOLD UNTIL FIRED", { held: true, firedAt: null }],
    ["VOID", { voided: true }],
    ["Takeaway", { tabType: "takeaway" }],
  ])("it says %s only for a line with %o", (expectedText, fields) => {
    expect(renderLines(buildOrderLine(fields))).toContain(expectedText);
    expect(renderLines(buildOrderLine())).not.toContain(expectedText);
  });
});

describe("printing from a tab", () => {
  const earlierLines = [
    buildOrderLine({ ticketNumber: "A1", sendId: "served", status: "served" }),
    buildOrderLine({ ticketNumber: "A2", sendId: "printed", printCount: 1 }),
  ];

  test("only the new ticket is printed", () => {
    const tickets = groupTickets([...earlierLines, buildOrderLine({ ticketNumber: "A3" })]);

    expect(selectTicketsToPrint(tickets)).toMatchObject([{ ticketNumber: "A3" }]);
  });

  test("with no new ticket, the unserved ones are printed again", () => {
    expect(selectTicketsToPrint(groupTickets(earlierLines))).toMatchObject([{ ticketNumber: "A2" }]);
  });
});

describe("print jobs", () => {
  const target = { printerId: "printer-url", paperWidthMm: 58 } as const;
  const context = { client: { enqueueCommand: vi.fn() }, target, timezone: "Asia/Kolkata" };
  let line: OrderLine;

  beforeEach(() => {
    vi.resetAllMocks();
    vi.spyOn(console, "warn").mockReturnValue();
    context.client.enqueueCommand.mockResolvedValue({});
    usePrintJobs.setState({ statuses: new Map() });
    line = buildOrderLine({ sendId: createTestId() });
  });

  test("a paired iOS printer gets its URL and the paper width in points", async () => {
    await printTickets(groupTickets([line]), context);

    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ printerUrl: "printer-url", width: 164 }),
    );
  });

  test("a failed job is kept for a retry and is not recorded as a print", async () => {
    vi.mocked(printAsync).mockRejectedValue(new Error("The printer is unavailable"));
    await printTickets(groupTickets([line]), context);

    expect([...usePrintJobs.getState().statuses.values()]).toEqual(["failed"]);
    expect(context.client.enqueueCommand).not.toHaveBeenCalled();
  });

  test("a ticket that is already printing is not queued again", async () => {
    const tickets = groupTickets([line]);
    await Promise.all([printTickets(tickets, context), printTickets(tickets, context)]);

    expect(printAsync).toHaveBeenCalledOnce();
  });

  test("a job starts only after the previous one has ended", async () => {
    const events: string[] = [];
    vi.mocked(printAsync).mockImplementation(async ({ html }) => {
      events.push(`start ${html}`);
      await delay(0);
      events.push(`end ${html}`);
    });
    await Promise.all([printHtml("a", target), printHtml("b", target)]);

    expect(events).toEqual(["start a", "end a", "start b", "end b"]);
  });

  test("a ticket whose event arrives three times is printed automatically once", async () => {
    for (const change of Array(3).fill({ before: null, after: line }))
      await printFiredTickets([change], context);

    expect(printAsync).toHaveBeenCalledOnce();
  });

  test("a held ticket is printed automatically only when it is fired", async () => {
    const heldLine = { ...line, held: true, firedAt: null };
    await printFiredTickets([{ before: null, after: heldLine }], context);
    expect(printAsync).not.toHaveBeenCalled();

    await printFiredTickets([{ before: heldLine, after: line }], context);
    expect(printAsync).toHaveBeenCalledOnce();
  });

  test("a ticket that the sending device printed is not printed automatically", async () => {
    await printFiredTickets([{ before: null, after: { ...line, printCount: 1 } }], context);

    expect(printAsync).not.toHaveBeenCalled();
  });
});
