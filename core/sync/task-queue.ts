import { Mutex } from "es-toolkit";

/** Runs asynchronous tasks one at a time, in call order. */
export class TaskQueue {
  private readonly mutex = new Mutex();

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await task();
    } finally {
      this.mutex.release();
    }
  }
}
