import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { attempt } from "es-toolkit";

/** Waits until the detached process `leader` exits, then kills the children that it left in its group. */
export async function waitForProcessGroup(leader: ChildProcess): Promise<void> {
  await once(leader, "exit");
  // `kill` throws when the group is already empty.
  attempt(() => leader.pid && process.kill(-leader.pid, "SIGKILL"));
}
