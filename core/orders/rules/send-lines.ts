import { uniq } from "es-toolkit";
import type { CommandContext } from "@/core/common/command";
import { createDocumentQuery, type Query } from "@/core/common/query";
import { RejectionError } from "@/core/common/rejection";
import type { Transaction } from "@/core/common/transaction";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { hoursQuery, priceRulesQuery } from "@/core/offers/queries/offer.queries";
import type { LineRequest } from "../models/line-request.model";
import { returnedLineCollection, type ReturnedLine } from "../models/returned-line.model";
import { tabCollection } from "../models/tab.model";
import { addLine, type SendTarget } from "./add-line";
import { findReturnCause, priceLineRequest } from "./line-request";

interface Send extends SendTarget {
  lines: readonly LineRequest[];
  /** Lines that were printed, served or paid before the send reached the server. They are never returned. */
  consumedLineIds: readonly string[];
  /** Unit prices that the server has already quoted to a guest, by line id. They override the menu's. */
  quotedPrices?: ReadonlyMap<string, number>;
}

export function getPricingQueries(lines: readonly LineRequest[]): Query[] {
  return [
    hoursQuery,
    priceRulesQuery,
    ...lines.map(({ itemId }) => createDocumentQuery(menuItemCollection, itemId)),
  ];
}

export function listStockItemIds(transaction: Transaction, lines: readonly LineRequest[]): string[] {
  return uniq(lines.flatMap(({ itemId }) => transaction.get(menuItemCollection, itemId)?.stockItemId ?? []));
}

export function getStockQueries(stockItemIds: readonly string[]): Query[] {
  return stockItemIds.map((stockItemId) => createDocumentQuery(stockItemCollection, stockItemId));
}

/** Adds the available lines to the tab and returns the others. Rejects if no line is available. */
export function sendLines(transaction: Transaction, send: Send, context: CommandContext): ReturnedLine[] {
  transaction.prefetch(getPricingQueries(send.lines));
  transaction.prefetch(getStockQueries(listStockItemIds(transaction, send.lines)));
  const tab = transaction.getOrReject(tabCollection, send.tabId);
  const returnedLines: ReturnedLine[] = [];

  for (const request of send.lines) {
    const cause = findReturnCause(transaction, request);
    if (cause === null || send.consumedLineIds.includes(request.id)) {
      const line = priceLineRequest(transaction, request, context);
      const unitPrice = send.quotedPrices?.get(request.id) ?? line.unitPrice;
      const reviewFlag = cause === null ? null : "acceptedOffline";
      addLine(transaction, send, { ...line, unitPrice, reviewFlag }, context);
      continue;
    }
    returnedLines.push(
      transaction.create(returnedLineCollection, {
        id: request.id,
        tabId: tab.id,
        tabLabel: tab.label,
        waiterId: context.actor.id,
        name: request.name,
        qty: request.qty,
        cause,
        createdAt: context.now,
      }),
    );
  }

  const [firstReturnedLine] = returnedLines;
  if (firstReturnedLine && returnedLines.length === send.lines.length) {
    throw new RejectionError(`pos.${firstReturnedLine.cause}`, { name: firstReturnedLine.name });
  }
  return returnedLines;
}
