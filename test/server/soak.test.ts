import { expect, test } from "vitest";
import { runSoakRound } from "../soak/soak-round";

test("twenty devices under faults lose nothing and double nothing", { timeout: 600_000 }, async () => {
  const { commands, faults, findings } = await runSoakRound("short", 250);
  expect({ commands, findings }).toEqual({ commands: 250, findings: [] });
  expect(faults).toBeGreaterThan(10);
});
