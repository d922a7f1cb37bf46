import path from "node:path";
import { bundleFunctions, ROOT_DIRECTORY } from "./bundle-functions";

async function buildFunctions(): Promise<void> {
  const buildContext = await bundleFunctions(
    "functions/index.ts",
    path.join(ROOT_DIRECTORY, "dist/functions"),
  );
  await buildContext.dispose();
}

void buildFunctions();
