import { defineConfig } from "vitest/config";

/** Files that call `vi.mock` need their own module registry. The others share one, which loads `core` once. */
const MOCKED_UNIT_TESTS = "test/unit/**/*.mocked.test.ts";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    // Many tests provoke failures that the Functions log.
    silent: "passed-only",
    maxWorkers: "100%",
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["test/unit/**/*.test.ts"],
          exclude: [MOCKED_UNIT_TESTS],
          isolate: false,
        },
      },
      { extends: true, test: { name: "unit-mocked", include: [MOCKED_UNIT_TESTS] } },
      { extends: true, test: { name: "bundles", include: ["test/native/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "server",
          include: ["test/server/**/*.test.ts"],
          globalSetup: "test/server/global-setup.ts",
          setupFiles: "test/server/setup.ts",
          // One per stack in `WORKER_PORT_OFFSETS`.
          maxWorkers: 2,
          isolate: false,
          sequence: { groupOrder: 1 },
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
