import { expect, test } from "vitest";
import { z } from "zod";
import { getNextCursor, getPageQueries, type HistoryQuery } from "@/core/common/paging";
import { evaluateQuery } from "@/core/common/query";

const eventSchema = z.object({ id: z.string(), createdAt: z.int() });
const query: HistoryQuery<z.infer<typeof eventSchema>> = {
  collection: { name: "events", schema: eventSchema, readPermission: null },
  where: [],
  orderBy: ["createdAt", "desc"],
  limit: 2,
};

const createEvents = (timestamps: number[]) =>
  timestamps.map((createdAt, index) => ({ id: `event-${index}`, createdAt }));

function readPages(timestamps: number[], cursors: number[]) {
  return getPageQueries(query, cursors).map((pageQuery) =>
    evaluateQuery(pageQuery, createEvents(timestamps)).map(({ createdAt }) => createdAt),
  );
}

test("each document is on exactly one page", () => {
  expect(readPages([1, 2, 3, 4, 5], [4, 2])).toEqual([[5, 4], [3, 2], [1]]);
});

test("documents that share the cursor's timestamp are not skipped", () => {
  expect(readPages([3, 4, 4, 5], [4])).toEqual([[5, 4, 4], [3]]);
});

test("a new document does not push another off a loaded page", () => {
  expect(readPages([3, 4, 5, 6], [4])).toEqual([[6, 5, 4], [3]]);
});

test("a full page yields its oldest timestamp as the next cursor", () => {
  expect(getNextCursor(query, createEvents([5, 4]))).toBe(4);
});

test("a short page ends the history", () => {
  expect(getNextCursor(query, createEvents([5]))).toBeNull();
});
