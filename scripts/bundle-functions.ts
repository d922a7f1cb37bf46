import { readFileSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { context, type BuildContext } from "esbuild";
import { mapValues, pickBy } from "es-toolkit";
import packageJson from "../package.json";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");

/** Browser assets, which the `guest` Function reads from its own directory and inlines into the page. */
const GUEST_PAGE_ENTRY_POINTS = {
  "guest-script": "functions/guests/browser/guest-page.web.ts",
  "guest-styles": "functions/guests/browser/guest-page.css",
};

/** The deployed directory has no lockfile, so its manifest pins the versions that the tests ran against. */
function readInstalledVersion(packageName: string): string {
  const manifestPath = path.join(ROOT_DIRECTORY, "node_modules", packageName, "package.json");
  return (JSON.parse(readFileSync(manifestPath, "utf8")) as { version: string }).version;
}

/** Bundles `entryFile` into a deployable directory. The caller watches or disposes the returned context. */
export async function bundleFunctions(entryFile: string, outputDirectory: string): Promise<BuildContext> {
  await mkdir(outputDirectory, { recursive: true });
  const buildContext = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: { index: entryFile, ...GUEST_PAGE_ENTRY_POINTS },
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    packages: "external",
    format: "esm",
    metafile: true,
  });
  const { metafile } = await buildContext.rebuild();
  const importPaths = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports.map((entry) => `${entry.path}/`),
  );
  const dependencies = pickBy(packageJson.dependencies, (_version, name) =>
    importPaths.some((importPath) => importPath.startsWith(`${name}/`)),
  );
  const manifest = {
    name: "parosa-functions",
    private: true,
    type: "module",
    main: "index.js",
    engines: { node: "22" },
    dependencies: mapValues(dependencies, (_range, name) => readInstalledVersion(name)),
  };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
  return buildContext;
}
