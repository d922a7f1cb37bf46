/// <reference types="vite/client" />
import { isEqual, uniq } from "es-toolkit";
import { expect, test } from "vitest";
import type { Query } from "@/core/common/query";
import indexFile from "@/firestore.indexes.json";

const RANGE = { from: "2026-01-15", to: "2026-12-15" };
const CALENDAR = { timezone: "Asia/Kolkata", dayEndHour: 4 };

/** One argument list per shape. A query function that is not listed takes an id and a limit. */
const SAMPLE_ARGUMENTS: Record<string, unknown[][]> = {
  getActivityQuery: [
    [null, null],
    [null, 1],
    [["orders.voidLine"], 1],
  ],
  getEndedTabsQuery: [[null], [1]],
  getRangeTotalsQueries: [[RANGE]],
  getRangeTabsQuery: [[RANGE]],
  getRangeRefundsQuery: [[RANGE]],
  getShiftHistoryQuery: [[RANGE, CALENDAR]],
  getReservationDayQueries: [["2026-01-15", CALENDAR, true]],
};

function collectQueries(value: unknown): Query[] {
  if (typeof value !== "object" || value === null) return [];
  return "collection" in value ? [value as Query] : Object.values(value).flatMap(collectQueries);
}

const queryModules = import.meta.glob<object>("../../../core/**/*.queries.ts", { eager: true });
const namedQueries = Object.values(queryModules)
  .flatMap((queryModule) => Object.entries(queryModule))
  .flatMap(([name, exported]) => {
    const argumentLists = SAMPLE_ARGUMENTS[name] ?? [["2026-01-15", 1]];
    const values =
      typeof exported === "function"
        ? argumentLists.map((argumentList) => exported(...argumentList))
        : exported;
    return collectQueries(values).map((query) => ({ name, query }));
  });

function findOverride(collectionName: string, field: string) {
  const overrides = indexFile.fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === collectionName,
  );
  return (
    overrides.find(({ fieldPath }) => fieldPath === field) ??
    overrides.find(({ fieldPath }) => fieldPath === "*")
  );
}

/** Single-field indexes serve equality filters alone, or a range and an order on one field. */
function isIndexed({ collection, where = [], orderBy }: Query) {
  const isRange = (operator: string) => /[<>]/.test(operator);
  const equalityFields = where.filter(([, operator]) => !isRange(operator)).map(([field]) => field);
  const orderedFields = uniq([
    ...(orderBy ? [orderBy[0]] : []),
    ...where.filter(([, operator]) => isRange(operator)).map(([field]) => field),
  ]);
  const fields = [...equalityFields.sort(), ...orderedFields];
  if (orderedFields.length === 0 || fields.length === 1) {
    return fields.every(
      (field) =>
        findOverride(collection.name, field)?.indexes.some(({ queryScope }) => queryScope === "COLLECTION") ??
        true,
    );
  }
  const getOrder = (field: string) =>
    field === orderBy?.[0] && orderBy[1] === "desc" ? "DESCENDING" : "ASCENDING";
  const expectedFields = fields.map((fieldPath) => ({ fieldPath, order: getOrder(fieldPath) }));
  return indexFile.indexes.some(
    (index) => index.collectionGroup === collection.name && isEqual(index.fields, expectedFields),
  );
}

test.each(namedQueries)("$name has its index", ({ query }) => {
  expect(isIndexed(query)).toBe(true);
});

test("a filter with an order on another field is reported as unindexed", () => {
  const { collection } = namedQueries[0]!.query;
  expect(isIndexed({ collection, where: [["first", "==", 1]], orderBy: ["second", "asc"] })).toBe(false);
});

test("every collection-group query in the Functions has its index", () => {
  const sources = import.meta.glob<string>("../../../functions/**/*.ts", {
    eager: true,
    query: "?raw",
    import: "default",
  });
  const queriedFields = Object.values(sources).flatMap((source) =>
    [...source.matchAll(/\.collectionGroup\([^)]*\)\s*\.where\("(\w+)"/g)].map(([, field]) => field),
  );
  const indexedFields = indexFile.fieldOverrides
    .filter(({ indexes }) => indexes.some(({ queryScope }) => queryScope === "COLLECTION_GROUP"))
    .map(({ fieldPath }) => fieldPath);
  expect(uniq(indexedFields).sort()).toEqual(uniq(queriedFields).sort());
});

test.each(["signInCodes", "rateLimits"])("%s documents expire", (collectionName) => {
  expect(findOverride(collectionName, "expiresAt")).toMatchObject({ ttl: true });
});
