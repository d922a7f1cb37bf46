import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";
import { MINUTE_MS } from "@/core/common/time";
import { runScheduledJobs } from "@/functions/scheduled-jobs";
import { ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { seedDemoRestaurant } from "./demo/seed-demo";
import { waitForShutdownSignal } from "./stack/shutdown-signal";
import { startStack, type Stack } from "./stack/start-stack";

function startBundler(port: number, isLan: boolean): ChildProcess {
  const expoArguments = ["start", "dev", "--port", String(port), isLan ? "--lan" : "--localhost"];
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
    // Headless mode skips the LAN address lookup and the QR code, which only a phone needs.
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: isLan ? "0" : "1",
    },
  });
}

async function serveApp(
  { ports, services }: Stack,
  isLan: boolean,
  shutdownSignal: Promise<void>,
): Promise<void> {
  // The emulator never fires a scheduled Function.
  const scheduler = setInterval(() => runScheduledJobs(services), MINUTE_MS);
  const bundler = startBundler(ports.app, isLan);
  console.log(
    `App:      http://localhost:${ports.app} (the first load builds it, which takes a minute or two)`,
  );
  console.log(`Dev page: http://localhost:${ports.devServer} (sign-in codes and the fake services)`);
  if (isLan) console.log("Anyone on this network can read the dev data and sign in without a code.");
  await Promise.race([shutdownSignal, once(bundler, "exit")]);
  clearInterval(scheduler);
  bundler.kill();
}

async function runDev(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: "boolean", default: false } } });
  let isStopping = false;
  const shutdownSignal = waitForShutdownSignal().then(() => {
    isStopping = true;
    console.log("\nSaving data and stopping…");
  });
  console.log("Starting the Firebase emulators…");
  // A signal does not interrupt this: emulators that stop during their import would export incomplete data.
  const stack = await startStack({
    portOffset: Number(process.env.PAROSA_PORT_OFFSET ?? 0),
    host: values.lan ? "0.0.0.0" : "127.0.0.1",
    dataDirectory: path.join(ROOT_DIRECTORY, ".dev-data"),
    watchesFunctions: true,
  });
  try {
    if (!isStopping) await seedDemoRestaurant(stack.services);
    if (!isStopping) await serveApp(stack, values.lan, shutdownSignal);
  } finally {
    await stack.stopStack();
  }
}

runDev().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
