import { spawn } from "node:child_process";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { waitForProcessGroup } from "@/dev/stack/process-group";

test("a child that outlives its group leader is killed", async () => {
  const leader = spawn("sh", ["-c", "(sleep 20; echo survived) &"], { detached: true });
  const output = text(leader.stdout);

  await waitForProcessGroup(leader);

  expect(await output).toBe("");
});

test("a leader that leaves no child exits without an error", async () => {
  const leader = spawn("sh", ["-c", "exit"], { detached: true });

  await expect(waitForProcessGroup(leader)).resolves.toBeUndefined();
});
