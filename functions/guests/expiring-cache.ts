import type { Clock } from "@/core/common/time";

/** An in-memory cache for one Functions instance. Past `maxEntries`, it evicts the oldest entry. */
export class ExpiringCache<Value> {
  private readonly entries = new Map<string, { value: Value; createdAt: number }>();

  constructor(
    private readonly clock: Clock,
    private readonly options: { ttlMs: number; maxEntries: number },
  ) {}

  getOrCreate(key: string, createValue: () => Value): Value {
    const now = this.clock.getTime();
    const entry = this.entries.get(key);
    if (entry && entry.createdAt <= now && now < entry.createdAt + this.options.ttlMs) return entry.value;

    this.entries.delete(key);
    const [oldestKey] = this.entries.keys();
    if (oldestKey !== undefined && this.entries.size >= this.options.maxEntries)
      this.entries.delete(oldestKey);
    const value = createValue();
    this.entries.set(key, { value, createdAt: now });
    return value;
  }

  deleteEntry(key: string): void {
    this.entries.delete(key);
  }
}
