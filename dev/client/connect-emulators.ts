import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import type { FirebaseClients } from "@/core/sync/firebase-backend";
import type { StackPorts } from "../stack-address";

export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  host: string,
  ports: Pick<StackPorts, "auth" | "firestore" | "functions">,
): void {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
