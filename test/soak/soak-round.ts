import { delay, range, sumBy } from "es-toolkit";
import { currentShiftCollection, shiftCollection } from "@/core/ledger/models/shift.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { addTable, linkStock } from "../support/sample-data";
import { SeededRandom } from "../support/seeded-random";
import { waitUntil } from "../support/wait-until";
import { SoakAudit } from "./soak-audit";
import { SoakDevice } from "./soak-device";

const DEVICE_COUNT = 20;
const DEVICE_ROLES = [
  "waiter",
  "owner",
  "waiter",
  "captain",
  "waiter",
  "manager",
  "waiter",
  "captain",
  "waiter",
  "kitchen",
] as const;
/** New commands wait while connected devices have this many unanswered, so the load suits the machine. */
const MAX_BACKLOG = 20;
/**
 * The emulator resends every listener's whole result on each commit, which limits twenty listening devices to
 * about two commands a second. So devices take turns to listen, and the others act on stale data.
 */
const STEPS_PER_LISTENING_TURN = 50;
const STEPS_PER_SHIFT = 150;
const STEP_INTERVAL_MS = 20;
const PROGRESS_TIMEOUT_MS = 180_000;

/** Plays `commandCount` commands on a new restaurant, waits for the outboxes to drain, and audits the result. */
export async function runSoakRound(seed: string, commandCount: number) {
  const random = new SeededRandom(seed);
  const restaurant = await EmulatorRestaurant.createWithSampleData();
  await restaurant.writeDocuments((transaction) => {
    for (const number of range(7, 13)) addTable(transaction, number);
    linkStock(transaction, "naan", 10 * commandCount);
    linkStock(transaction, "tikka", Math.ceil(commandCount / 6));
  });
  const initialStock = await restaurant.listDocuments(stockItemCollection);
  const devices = await Promise.all(
    range(DEVICE_COUNT).map((index) =>
      SoakDevice.startDevice(
        restaurant.userIds[DEVICE_ROLES[index % DEVICE_ROLES.length]!],
        new SeededRandom(`${seed}/${index}`),
      ),
    ),
  );
  const countBacklog = () =>
    sumBy(devices, (device) => (device.isLinkUp() ? device.countUnansweredCommands() : 0));
  const closeShift = async () => {
    await waitUntil("few commands are in flight", () => countBacklog() <= 1, PROGRESS_TIMEOUT_MS);
    const [shift] = await restaurant.listDocuments(currentShiftCollection);
    const owner = devices.find(
      (candidate) => candidate.isLinkUp() && candidate.device.client.actor.role === "owner",
    );
    return shift && owner?.closeShift(shift);
  };

  try {
    const firstListenerIndex = random.drawInteger(0, DEVICE_COUNT - 1);
    let issuedCount = 0;
    for (let stepCount = 0; issuedCount < commandCount && stepCount < 20 * commandCount; stepCount += 1) {
      await waitUntil("the backlog shrinks", () => countBacklog() < MAX_BACKLOG, PROGRESS_TIMEOUT_MS);
      const turn = Math.floor(stepCount / STEPS_PER_LISTENING_TURN);
      const listeningDevice = devices[(firstListenerIndex + turn) % DEVICE_COUNT]!;
      await Promise.all(devices.map((device) => device.setListening(device === listeningDevice)));
      const device = random.drawFraction() < 0.4 ? listeningDevice : random.drawItem(devices)!;
      const isEndOfShift = (stepCount + 1) % STEPS_PER_SHIFT === 0;
      if (await (isEndOfShift ? closeShift() : device.issueRandomCommand())) issuedCount += 1;
      await delay(STEP_INTERVAL_MS);
      await device.injectFaults();
    }
    for (const device of devices) device.restoreLink();
    // The audit reports commands that are still unanswered as lost.
    await waitUntil("the outboxes drain", () => countBacklog() === 0, PROGRESS_TIMEOUT_MS).catch(
      () => undefined,
    );
    return {
      commands: issuedCount,
      faults: sumBy(devices, (device) => device.getFaultCount()),
      closedShifts: (await restaurant.listDocuments(shiftCollection)).length,
      findings: await new SoakAudit(restaurant, devices, initialStock).collectFindings(),
    };
  } finally {
    await Promise.all(devices.map((device) => device.stopDevice()));
  }
}
