import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { findDevMarkers } from "../support/dev-markers";
import { runExpoExport } from "../support/web-export";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "tmp/production-app");
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

async function readBundle(platform: string) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const [fileName] = await readdir(directory);
  return readFile(path.join(directory, fileName!));
}

beforeAll(
  () => runExpoExport(["--platform", "android", "--platform", "ios", "--output-dir", OUTPUT_DIRECTORY]),
  1_800_000,
);

describe.each(["android", "ios"])("the production %s bundle", (platform) => {
  test("is Hermes bytecode", async () => {
    expect((await readBundle(platform)).subarray(0, 8).toString("hex")).toBe(HERMES_MAGIC_NUMBER);
  });

  test("holds the app's strings, and no test login, demo data or emulator address", async () => {
    const bundle = await readBundle(platform);
    expect(bundle.includes("No active staff access")).toBe(true);
    expect(findDevMarkers(bundle)).toEqual([]);
  });
});
