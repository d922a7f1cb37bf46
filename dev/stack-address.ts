import { mapValues } from "es-toolkit";
import { DEFAULT_FUNCTIONS_REGION } from "@/core/common/deployment";

/** The `demo-` prefix stops the Firebase SDKs and emulators from contacting a real project. */
export const EMULATOR_PROJECT_ID = "demo-parosa";

export const DEFAULT_PORTS = {
  devServer: 8025,
  app: 8081,
  auth: 8082,
  firestore: 8083,
  firestoreWebSocket: 8084,
  functions: 8085,
  hub: 8086,
  logging: 8087,
  eventarc: 8088,
  tasks: 8089,
  smtp: 8090,
};
export type StackPorts = typeof DEFAULT_PORTS;

/** Every port of a stack has the same offset, so the app can derive the others from its own. */
export function getStackPorts(portOffset: number): StackPorts {
  return mapValues(DEFAULT_PORTS, (port) => port + portOffset);
}

export function getFunctionsUrl(host: string, ports: StackPorts): string {
  return `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${DEFAULT_FUNCTIONS_REGION}`;
}
