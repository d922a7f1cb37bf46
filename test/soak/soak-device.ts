import type { Outcome } from "@/core/common/command";
import { hasPermission } from "@/core/common/permissions";
import { MINUTE_MS } from "@/core/common/time";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import type { Shift } from "@/core/ledger/models/shift.model";
import type { OutboxEntry } from "@/core/sync/outbox";
import { EmulatorDevice } from "../support/emulator-device";
import { FaultProxy, REQUEST_FAULTS } from "../support/fault-proxy";
import type { SeededRandom } from "../support/seeded-random";
import { WEIGHTED_ACTIONS } from "./soak-actions";

const REQUEST_FAULT_RATE = 0.2;
const OUTAGE_RATE = 0.04;
const RECOVERY_RATE = 0.25;
const RESTART_RATE = 0.03;
const MAX_CLOCK_ERROR_MS = 10 * MINUTE_MS;

/** A device that acts at random behind a faulty link, and keeps its own record of what it did and was told. */
export class SoakDevice {
  readonly issuedEntries: OutboxEntry[] = [];
  readonly outcomesById = new Map<string, Outcome>();
  private restartCount = 0;
  private resumeListeners: (() => Promise<void>) | null = null;

  private constructor(
    readonly device: EmulatorDevice,
    private readonly proxy: FaultProxy,
    private readonly random: SeededRandom,
  ) {
    this.recordOutcomes();
    proxy.chooseRequestFault = () =>
      random.drawFraction() < REQUEST_FAULT_RATE ? random.drawItem(REQUEST_FAULTS)! : null;
  }

  static async startDevice(userId: string, random: SeededRandom) {
    const proxy = new FaultProxy();
    const clockErrorMs = random.drawInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
    return new SoakDevice(
      await EmulatorDevice.startDevice(userId, await proxy.startProxy(), clockErrorMs),
      proxy,
      random,
    );
  }

  getFaultCount() {
    return this.proxy.faultCount + this.restartCount;
  }

  countUnansweredCommands() {
    return this.device.session.outbox.getEntries().filter(({ outcome }) => !outcome).length;
  }

  isLinkUp() {
    return this.proxy.linkState === "up";
  }

  restoreLink() {
    this.proxy.setLinkState("up");
  }

  async setListening(isListening: boolean) {
    if (!isListening) {
      this.resumeListeners ??= await this.device.suspendListeners();
      return;
    }
    await this.resumeListeners?.();
    this.resumeListeners = null;
  }

  async injectFaults() {
    if (this.isLinkUp()) {
      if (this.random.drawFraction() < OUTAGE_RATE)
        this.proxy.setLinkState(this.random.drawItem(["cut", "stalled"] as const)!);
    } else if (this.random.drawFraction() < RECOVERY_RATE) {
      this.restoreLink();
    }
    if (this.random.drawFraction() < RESTART_RATE) {
      this.restartCount += 1;
      await this.device.restartApp();
      this.recordOutcomes();
    }
  }

  /** Returns false if the drawn action was not available to this device. */
  async issueRandomCommand() {
    const { client, session } = this.device;
    const choice = this.random.drawItem(WEIGHTED_ACTIONS)!(this.device, this.random);
    if (!choice || !hasPermission(client.actor.role, choice.command.permission)) return false;
    if (!choice.command.canQueueOffline && !session.connection.isOnline()) return false;
    this.issuedEntries.push(await client.enqueueCommand(choice.command, choice.payload));
    return true;
  }

  /** The close races the commands in flight, and precedes those still queued on disconnected devices. */
  async closeShift({ shiftId, openTabIds }: Shift) {
    if (!this.device.session.connection.isOnline()) return false;
    const payload = { shiftId, cashCounted: 0, forceClose: { reason: "End of service", tabIds: openTabIds } };
    this.issuedEntries.push(await this.device.client.enqueueCommand(closeShiftCommand, payload));
    return true;
  }

  async stopDevice() {
    await this.device.stopDevice();
    this.proxy.stopProxy();
  }

  private recordOutcomes() {
    this.device.session.outbox.store.subscribe((state, previous) => {
      for (const { id, outcome } of [...previous.entries, ...state.entries]) {
        if (outcome) this.outcomesById.set(id, outcome);
      }
    });
  }
}
