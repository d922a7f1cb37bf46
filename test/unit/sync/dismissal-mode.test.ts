import { expect, test } from "vitest";
import { getDismissalMode } from "@/presentation/sync/lib/dismissal-mode";

test.each([
  ["shifts.payIn", "common.forbidden", "needsConfirmation"],
  ["shifts.payIn", "common.noStaffAccess", "needsConfirmation"],
  ["shifts.payOut", "shifts.tooManyMovements", "needsConfirmation"],
  ["shifts.openShift", "shifts.alreadyOpen", "needsConfirmation"],
  ["payments.takePayment", "common.internalError", "forbidden"],
  ["payments.takePayment", "common.noStaffAccess", "immediate"],
  ["pos.sendOrder", "pos.soldOut", "immediate"],
] as const)("%s rejected with %s has the dismissal mode %s", (type, code, expected) => {
  const outcome = { status: "rejected", rejection: { code, params: {} } } as const;
  expect(getDismissalMode({ type, outcome })).toBe(expected);
});
