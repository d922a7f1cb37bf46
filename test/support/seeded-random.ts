import { createHash } from "node:crypto";

/** A deterministic random source. Equal seeds give equal sequences. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string | number) {}

  /** In [0, 1). */
  drawFraction() {
    this.drawCount += 1;
    return createHash("sha256").update(`${this.seed}:${this.drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(0, items.length - 1)];
  }
}
