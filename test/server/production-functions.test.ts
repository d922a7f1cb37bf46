import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { deleteApp } from "firebase/app";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { requestCodeProcedure, verifyCodeProcedure } from "@/core/auth/procedures/auth.procedures";
import { createRestaurantProcedure } from "@/core/restaurant/procedures/restaurant.procedures";
import { callProcedure } from "@/core/sync/call-procedure";
import { createFirebaseBackend } from "@/core/sync/firebase-backend";
import { getStackPorts } from "@/dev/stack-address";
import { startEmulators } from "@/dev/stack/emulators";
import { parseSettings } from "@/functions/settings";
import { bundleFunctions, ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { findDevMarkers } from "../support/dev-markers";
import { createEmulatorClients } from "../support/emulator-device";
import { createTestId } from "../support/sample-data";
import { readSignInCode, TEST_PORT_OFFSET, testPorts } from "../support/test-stack";

const PORT_OFFSET = TEST_PORT_OFFSET + 20;
const STACK_DIRECTORY = path.join(ROOT_DIRECTORY, "tmp/production-stack");
const FUNCTIONS_DIRECTORY = path.join(STACK_DIRECTORY, "functions");

beforeAll(async () => {
  await (await bundleFunctions("functions/index.ts", FUNCTIONS_DIRECTORY)).dispose();
});

test("the production bundle holds nothing from dev/ or test/", async () => {
  const bundle = await readFile(path.join(FUNCTIONS_DIRECTORY, "index.js"));
  // esbuild precedes each module with its path in a comment.
  expect(bundle.toString()).toContain("// functions/index.ts");
  expect(bundle.toString().match(/^\/\/ (dev|test)\/.*/gm)).toBeNull();
  expect(findDevMarkers(bundle)).toEqual([]);
});

test("the production manifest declares every package that the bundle imports", async () => {
  const bundle = await readFile(path.join(FUNCTIONS_DIRECTORY, "index.js"), "utf8");
  const { dependencies } = JSON.parse(await readFile(path.join(FUNCTIONS_DIRECTORY, "package.json"), "utf8"));
  const importedNames = [...bundle.matchAll(/ from "(?!node:)((?:@[\w-]+\/)?[\w-]+)[^"]*";$/gm)].map(
    ([, name]) => name,
  );
  expect(new Set(importedNames)).toEqual(new Set(Object.keys(dependencies)));
});

test("a new owner signs in through the production entry", { timeout: 300_000 }, async () => {
  const exampleSettings = await readFile(path.join(ROOT_DIRECTORY, "functions/.env.example"), "utf8");
  await writeFile(path.join(FUNCTIONS_DIRECTORY, ".env"), exampleSettings);
  await writeFile(
    path.join(FUNCTIONS_DIRECTORY, ".secret.local"),
    `PAROSA_SECRETS='{"SMTP_URL":"smtp://127.0.0.1:${testPorts.smtp}"}'`,
  );
  const stopEmulators = await startEmulators({
    host: "127.0.0.1",
    portOffset: PORT_OFFSET,
    stackDirectory: STACK_DIRECTORY,
  });
  const clients = createEmulatorClients(getStackPorts(PORT_OFFSET));
  onTestFinished(() => deleteApp(clients.auth.app).then(stopEmulators));
  const backend = createFirebaseBackend(clients);
  const email = `${createTestId()}@example.com`;

  await callProcedure(backend, { ...requestCodeProcedure, timeoutMs: 60_000 }, { email });
  const { customToken } = await callProcedure(backend, verifyCodeProcedure, {
    email,
    code: await readSignInCode(email),
  });
  await backend.signIn(customToken);
  const details = {
    name: "Restaurant",
    ownerName: "Owner",
    currency: "INR",
    taxPct: 5,
    timezone: "Asia/Kolkata",
  };
  await callProcedure(backend, createRestaurantProcedure, { ...details, restaurantId: "production" });

  expect(await backend.getClaims(true)).toMatchObject({ restaurantId: "production", role: "owner" });
});

test("invalid settings are reported by name, without their values", () => {
  const parseInvalidSettings = () =>
    parseSettings({ SMTP_URL: "hunter2", UPI_URL: "https://upi.example.com" });
  expect(parseInvalidSettings).toThrow("Missing or invalid Functions settings: SMTP_URL, MAIL_FROM");
  expect(parseInvalidSettings).not.toThrow("hunter2");
});
