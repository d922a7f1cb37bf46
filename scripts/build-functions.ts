import { existsSync } from "node:fs";
import { copyFile } from "node:fs/promises";
import path from "node:path";
import { bundleFunctions, ROOT_DIRECTORY } from "./bundle-functions";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist/functions");
const SETTINGS_FILE = path.join(ROOT_DIRECTORY, "functions/.env");

async function buildFunctions(): Promise<void> {
  const buildContext = await bundleFunctions("functions/index.ts", OUTPUT_DIRECTORY);
  await buildContext.dispose();
  if (existsSync(SETTINGS_FILE)) await copyFile(SETTINGS_FILE, path.join(OUTPUT_DIRECTORY, ".env"));
}

void buildFunctions();
