// Synthesises the alert sounds in assets/sounds. Run it with `npx tsx scripts/generate-sounds.ts`.
import { writeFileSync } from "node:fs";
import { range, sumBy } from "es-toolkit";
import type { AudibleSound } from "@/core/kitchen/models/alert-sound";

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_SAMPLE_VALUE = 30_000;
const FADE_SECONDS = 0.006;

interface Instrument {
  /** Each partial is a frequency ratio and a gain. */
  partials: [number, number][];
  decayPerSecond: number;
  noteSeconds: number;
  glideHzPerSecond?: number;
}

interface Sound extends Instrument {
  frequenciesHz: number[];
  noteIntervalSeconds: number;
}

const SOUNDS: Record<AudibleSound, Sound> = {
  bell: {
    partials: [
      [1, 1],
      [2.76, 0.5],
      [4.07, 0.2],
    ],
    decayPerSecond: 5,
    noteSeconds: 0.8,
    frequenciesHz: [1760, 1760],
    noteIntervalSeconds: 0.2,
  },
  chime: {
    partials: [
      [1, 1],
      [2, 0.4],
      [3, 0.15],
    ],
    decayPerSecond: 4,
    noteSeconds: 0.85,
    frequenciesHz: [988, 784],
    noteIntervalSeconds: 0.4,
  },
  marimba: {
    partials: [
      [1, 1],
      [4, 0.3],
    ],
    decayPerSecond: 12,
    noteSeconds: 0.4,
    frequenciesHz: [523, 659, 784, 1047],
    noteIntervalSeconds: 0.13,
  },
  pager: {
    partials: [
      [1, 1],
      [3, 0.33],
    ],
    decayPerSecond: 0,
    noteSeconds: 0.12,
    frequenciesHz: [2400, 2400, 2400],
    noteIntervalSeconds: 0.22,
  },
  whistle: {
    partials: [
      [1, 1],
      [2, 0.08],
    ],
    decayPerSecond: 1,
    noteSeconds: 0.3,
    glideHzPerSecond: 3600,
    frequenciesHz: [1100, 1100],
    noteIntervalSeconds: 0.42,
  },
};

function sampleNote(instrument: Instrument, frequencyHz: number, seconds: number): number {
  const { partials, decayPerSecond, noteSeconds, glideHzPerSecond = 0 } = instrument;
  if (seconds < 0 || seconds > noteSeconds) return 0;
  const fade = Math.min(1, seconds / FADE_SECONDS, (noteSeconds - seconds) / FADE_SECONDS);
  const phase = 2 * Math.PI * (frequencyHz + (glideHzPerSecond * seconds) / 2) * seconds;
  return (
    fade *
    Math.exp(-decayPerSecond * seconds) *
    sumBy(partials, ([ratio, gain]) => gain * Math.sin(ratio * phase))
  );
}

/** Returns samples normalized to the range -1 to 1. */
function renderSamples(sound: Sound): number[] {
  const { frequenciesHz, noteIntervalSeconds, noteSeconds } = sound;
  const totalSeconds = (frequenciesHz.length - 1) * noteIntervalSeconds + noteSeconds;
  const samples = range(Math.ceil(totalSeconds * SAMPLE_RATE_HZ)).map((sampleIndex) =>
    sumBy(frequenciesHz, (frequencyHz, noteIndex) =>
      sampleNote(sound, frequencyHz, sampleIndex / SAMPLE_RATE_HZ - noteIndex * noteIntervalSeconds),
    ),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample / peak);
}

/** Encodes mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  buffer.write("RIFF", 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write("WAVEfmt ", 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM format tag
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  buffer.write("data", 36);
  buffer.writeUInt32LE(dataByteCount, 40);
  for (const [index, sample] of samples.entries()) {
    buffer.writeInt16LE(Math.round(sample * PEAK_SAMPLE_VALUE), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
  }
  return buffer;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(renderSamples(sound)));
}
