import { expect, test } from "vitest";
import { getDismissalMode } from "@/presentation/sync/lib/dismissal-mode";

test.each([
  ["shifts.payIn", "common.forbidden", "confirmCash"],
  ["shifts.payIn", "common.noStaffAccess", "confirmCash"],
  ["shifts.payOut", "shifts.tooManyMovements", "confirmCash"],
  ["shifts.openShift", "shifts.alreadyOpen", "confirmCash"],
  ["payments.takePayment", "common.internalError", "forbidden"],
  ["payments.takePayment", "common.noStaffAccess", "immediate"],
  ["pos.sendOrder", "pos.soldOut", "confirmOrder"],
  ["kitchen.advanceLines", "common.forbidden", "immediate"],
] as const)("%s rejected with %s has the dismissal mode %s", (type, code, expected) => {
  const outcome = { status: "rejected", rejection: { code, params: {} } } as const;
  expect(getDismissalMode({ type, outcome })).toBe(expected);
});
