import { once } from "es-toolkit";
import { EMULATOR_PROJECT_ID, getFunctionsUrl, getStackPorts } from "@/dev/stack-address";
import { createDevServices } from "@/dev/stack/dev-services";

const FIRST_PORT_OFFSET = Number(process.env.PAROSA_PORT_OFFSET ?? 10_000);
/** Each test worker has its own stack, because tests set its clock and the state of its fakes. */
export const WORKER_PORT_OFFSETS = [FIRST_PORT_OFFSET, FIRST_PORT_OFFSET + 40];
/** Playwright numbers its workers from 0, and Vitest from 1. */
const workerIndex = Number(process.env.TEST_PARALLEL_INDEX ?? Number(process.env.VITEST_POOL_ID ?? 1) - 1);

export const TEST_PORT_OFFSET = WORKER_PORT_OFFSETS[workerIndex % WORKER_PORT_OFFSETS.length]!;
export const testPorts = getStackPorts(TEST_PORT_OFFSET);
export const appUrl = `http://127.0.0.1:${testPorts.app}`;
export const devServerUrl = `http://127.0.0.1:${testPorts.devServer}`;
export const functionsUrl = getFunctionsUrl("127.0.0.1", testPorts);

/** Admin access to the test emulators, with the same services that the emulated Functions use. */
export const getTestServices = once(() => createDevServices(TEST_PORT_OFFSET));

export async function clearFirestore() {
  const path = `emulator/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;
  await fetch(`http://127.0.0.1:${testPorts.firestore}/${path}`, { method: "DELETE" });
}

export async function readMail(address: string): Promise<{ to: string; subject: string; text: string }[]> {
  const response = await fetch(`${devServerUrl}/api/mail?to=${encodeURIComponent(address)}`);
  return response.json();
}

export async function readSignInCode(address: string) {
  const [message] = await readMail(address);
  const code = message?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The newest mail to ${address} has no sign-in code`);
  return code;
}
