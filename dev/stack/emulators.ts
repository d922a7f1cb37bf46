import { spawn } from "node:child_process";
import { createWriteStream, existsSync } from "node:fs";
import { mkdir, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { mapValues, pick } from "es-toolkit";
import { ROOT_DIRECTORY } from "@/scripts/bundle-functions";
import { EMULATOR_PROJECT_ID, getStackPorts } from "../stack-address";
import { waitForProcessGroup } from "./process-group";

/** The emulator starts a process for each concurrent call, which takes seconds. Further calls wait in a queue. */
export const MAX_CONCURRENT_CALLS = 4;

interface EmulatorOptions {
  host: string;
  portOffset: number;
  /** Holds the generated configuration, the log, and the bundled Functions in `functions/`. */
  stackDirectory: string;
  /** Imported at start and exported at exit. */
  dataDirectory?: string;
}

async function writeConfiguration({ host, portOffset, stackDirectory }: EmulatorOptions): Promise<void> {
  const ports = getStackPorts(portOffset);
  const emulators = {
    ...mapValues(pick(ports, ["auth", "functions", "hub", "logging", "eventarc", "tasks"]), (port) => ({
      host,
      port,
    })),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const configuration = {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions" },
    emulators,
  };
  await writeFile(path.join(stackDirectory, "firebase.json"), JSON.stringify(configuration, null, 2));

  // The CLI rejects a rules path outside the configuration's directory, but follows a symlink.
  const rulesLink = path.join(stackDirectory, "firestore.rules");
  await rm(rulesLink, { force: true });
  await symlink(path.join(ROOT_DIRECTORY, "firestore.rules"), rulesLink);

  // A recent `motd.fetched` stops the CLI from requesting its message of the day.
  const configStoreDirectory = path.join(stackDirectory, "config/configstore");
  await mkdir(configStoreDirectory, { recursive: true });
  await writeFile(
    path.join(configStoreDirectory, "firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Resolves, with a function that stops them, when the Auth, Firestore and Functions emulators are ready. */
export async function startEmulators(options: EmulatorOptions): Promise<() => Promise<void>> {
  const { portOffset, stackDirectory, dataDirectory } = options;
  await writeConfiguration(options);
  const cliArguments = [
    "emulators:start",
    "--only",
    "auth,firestore,functions",
    "--project",
    EMULATOR_PROJECT_ID,
  ];
  if (dataDirectory) cliArguments.push("--export-on-exit", dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) cliArguments.push("--import", dataDirectory);

  // The CLI finds running emulators through a file in the temporary directory, so each stack needs its own.
  const temporaryDirectory = path.join(tmpdir(), `parosa-stack-${portOffset}`);
  await mkdir(temporaryDirectory, { recursive: true });
  const cli = spawn("firebase", cliArguments, {
    cwd: stackDirectory,
    // In its own process group, the CLI gets one SIGINT from `stopEmulators`. A second would abort the export.
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      PAROSA_PORT_OFFSET: String(portOffset),
      XDG_CONFIG_HOME: path.join(stackDirectory, "config"),
      PAROSA_CLOCK_DIRECTORY: tmpdir(),
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: "none",
      NO_UPDATE_NOTIFIER: "1",
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_CALLS),
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    },
  });
  const logFile = path.join(stackDirectory, "emulators.log");
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  const exit = waitForProcessGroup(cli);
  const stopEmulators = async (): Promise<void> => {
    if (!cli.killed) cli.kill("SIGINT");
    await exit;
  };
  // An uncaught error in this process must not leave the detached CLI running.
  process.once("exit", stopEmulators);
  await new Promise<void>((resolve, reject) => {
    createInterface(cli.stdout).on("line", (line) => line.includes("All emulators ready") && resolve());
    exit.then(() => reject(new Error(`The emulators exited during startup. See ${logFile}`)), reject);
  });
  return stopEmulators;
}
