import { parseArgs } from "node:util";
import { z } from "zod";
import { ensureTestStacks } from "../support/ensure-test-stacks";
import { clearFirestore } from "../support/test-stack";
import { runSoakRound } from "./soak-round";

/** An emulator query scans its collection, so a long run is split into rounds on an emptied database. */
const COMMANDS_PER_ROUND = 500;

const optionsSchema = z.object({
  seed: z.string().default("1"),
  commands: z.coerce.number().int().min(1).max(1_000_000).default(10_000),
});

async function runSoak() {
  const { values } = parseArgs({ options: { seed: { type: "string" }, commands: { type: "string" } } });
  const { seed, commands } = optionsSchema.parse(values);
  const summary = { commands: 0, faults: 0, lost: 0, doubled: 0, mismatched: 0 };
  const stopStack = await ensureTestStacks();
  try {
    for (let offset = 0; offset < commands; offset += COMMANDS_PER_ROUND) {
      await clearFirestore();
      const round = await runSoakRound(`${seed}/${offset}`, Math.min(COMMANDS_PER_ROUND, commands - offset));
      summary.commands += round.commands;
      summary.faults += round.faults;
      for (const { kind, description } of round.findings) {
        summary[kind] += 1;
        console.log(`${kind}: ${description}`);
      }
      console.log(
        `${summary.commands} of ${commands} commands; this round had ${round.faults} faults and closed ${round.closedShifts} shifts`,
      );
    }
  } finally {
    await stopStack();
  }
  console.log(JSON.stringify(summary));
  // Abandoned requests keep timers that would delay the exit by over a minute.
  process.exit(summary.lost + summary.doubled + summary.mismatched === 0 ? 0 : 1);
}

void runSoak();
