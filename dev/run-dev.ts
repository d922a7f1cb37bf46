import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";
import { MINUTE_MS } from "@/core/common/time";
import { runScheduledJobs } from "@/functions/scheduled-jobs";
import { ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { seedDemoRestaurant } from "./demo/seed-demo";
import { waitForShutdownSignal } from "./stack/shutdown-signal";
import { startStack } from "./stack/start-stack";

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

async function runDev(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: "boolean", default: false } } });
  const shutdownSignal = waitForShutdownSignal();
  console.log("Starting the Firebase emulators…");
  const { ports, services, stopStack } = await startStack({
    portOffset: Number(process.env.PAROSA_PORT_OFFSET ?? 0),
    host: values.lan ? "0.0.0.0" : "127.0.0.1",
    dataDirectory: path.join(ROOT_DIRECTORY, ".dev-data"),
    watchesFunctions: true,
  });
  try {
    await seedDemoRestaurant(services);
    // The emulator never fires a scheduled Function.
    const scheduler = setInterval(() => runScheduledJobs(services), MINUTE_MS);
    const bundler = startBundler(ports.app, values.lan);
    console.log(`App:      http://localhost:${ports.app}\nDev page: http://localhost:${ports.devServer}`);
    await Promise.race([shutdownSignal, once(bundler, "exit")]);
    clearInterval(scheduler);
    bundler.kill();
  } finally {
    console.log("Saving data and stopping…");
    await stopStack();
  }
}

runDev().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
