import { expect, test } from "vitest";
import { findSourcePlatform } from "@/core/delivery/rules/order-label";

test.each([
  ["deliveryA", "A"],
  ["deliveryB", "B"],
  ["pos", undefined],
] as const)("the platform of the source %s is %s", (source, expected) => {
  expect(findSourcePlatform(source)).toBe(expected);
});
