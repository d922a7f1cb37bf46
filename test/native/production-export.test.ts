import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { beforeAll, expect, test } from "vitest";
import { ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { findDevMarkers } from "../support/dev-markers";
import { runExpoExport } from "../support/web-export";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "tmp/production-app");
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

/** The Hermes compiler takes a minute on one core, and the two bundles share their source, so it runs on one. */
const EXPORT_ARGUMENTS = { android: [], ios: ["--no-bytecode", "--no-minify"] };

async function readBundle(platform: string) {
  const directory = path.join(OUTPUT_DIRECTORY, platform, "_expo/static/js", platform);
  const [fileName] = await readdir(directory);
  return readFile(path.join(directory, fileName!));
}

beforeAll(async () => {
  await Promise.all(
    Object.entries(EXPORT_ARGUMENTS).map(([platform, exportArguments]) =>
      runExpoExport([
        "--platform",
        platform,
        "--output-dir",
        path.join(OUTPUT_DIRECTORY, platform),
        ...exportArguments,
      ]),
    ),
  );
}, 1_800_000);

test("the production android bundle is Hermes bytecode", async () => {
  expect((await readBundle("android")).subarray(0, 8).toString("hex")).toBe(HERMES_MAGIC_NUMBER);
});

test.each(Object.keys(EXPORT_ARGUMENTS))(
  "the production %s bundle holds the app's strings, and no test login, demo data or emulator address",
  async (platform) => {
    const bundle = await readBundle(platform);
    expect(bundle.includes("No active staff access")).toBe(true);
    expect(findDevMarkers(bundle)).toEqual([]);
  },
);
