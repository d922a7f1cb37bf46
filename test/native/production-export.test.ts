import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { findDevMarkers } from "../support/dev-markers";
import { runExpoExport } from "../support/web-export";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "tmp/production-app");
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

async function readOutputFiles(platform: string, extension: RegExp) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileNames = (await readdir(directory)).filter((name) => extension.test(name));
  return Promise.all(fileNames.map((name) => readFile(path.join(directory, name))));
}

beforeAll(
  () => runExpoExport(["--platform", "all", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]),
  1_200_000,
);

test.each(["android", "ios"])("the %s bundle is Hermes bytecode", async (platform) => {
  const [bundle] = await readOutputFiles(platform, /\.hbc$/);
  expect(bundle?.subarray(0, 8).toString("hex")).toBe(HERMES_MAGIC_NUMBER);
});

describe.each(["android", "ios", "web"])("the production %s bundle", (platform) => {
  test("is built from no module in dev/, test/ or functions/", async () => {
    const sources: string[] = (await readOutputFiles(platform, /\.(js|hbc)\.map$/)).flatMap(
      (map) => JSON.parse(map.toString()).sources,
    );
    const projectPaths = sources.map((source) => source.replace(ROOT_DIRECTORY, "").replace(/^\//, ""));
    expect(projectPaths).toContain("start.tsx");
    expect(projectPaths.filter((source) => /^(dev|test|functions)\//.test(source))).toEqual([]);
  });

  test("holds no test login, demo data or emulator address", async () => {
    expect(findDevMarkers(Buffer.concat(await readOutputFiles(platform, /\.(js|hbc)$/)))).toEqual([]);
  });
});
