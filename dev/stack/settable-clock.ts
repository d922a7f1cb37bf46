import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Clock } from "@/core/common/time";

/** A running clock with an offset. The offset is kept in a file because each emulated Function is a process. */
export class SettableClock implements Clock {
  private readonly offsetFile: string;

  constructor(portOffset: number) {
    this.offsetFile = path.join(
      process.env.PAROSA_CLOCK_DIRECTORY ?? tmpdir(),
      `parosa-clock-offset-${portOffset}`,
    );
  }

  getTime(): number {
    return Date.now() + (existsSync(this.offsetFile) ? Number(readFileSync(this.offsetFile, "utf8")) : 0);
  }

  /** `null` restores the real time. */
  setTime(timestamp: number | null): void {
    const temporaryFile = `${this.offsetFile}.${process.pid}`;
    writeFileSync(temporaryFile, String(timestamp === null ? 0 : timestamp - Date.now()));
    renameSync(temporaryFile, this.offsetFile);
  }
}
