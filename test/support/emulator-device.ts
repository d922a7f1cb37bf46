import { deleteApp, initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { disableNetwork, getFirestore, setLogLevel } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import type { Entity } from "@/core/common/collection";
import { DEFAULT_FUNCTIONS_REGION } from "@/core/common/deployment";
import { evaluateQuery, type Query } from "@/core/common/query";
import { getSessionQueries } from "@/core/registry/session-queries";
import { createFirebaseBackend, type FirebaseClients } from "@/core/sync/firebase-backend";
import { SyncClient } from "@/core/sync/sync-client";
import type { SyncEnvironment } from "@/core/sync/sync-environment";
import { connectEmulators } from "@/dev/client/connect-emulators";
import { EMULATOR_PROJECT_ID } from "@/dev/stack-address";
import { createSqliteStorage } from "@/helpers/adapters/storage/sqlite-storage";
import { createTestId } from "./sample-data";
import { openSqliteDatabase } from "./sqlite-database";
import { getTestServices, testPorts } from "./test-stack";
import { waitUntil } from "./wait-until";

type EmulatorPorts = Parameters<typeof connectEmulators>[2];

export function createEmulatorClients(
  ports: EmulatorPorts = testPorts,
  projectId = EMULATOR_PROJECT_ID,
): FirebaseClients {
  // The SDK logs every dropped connection, and the fault tests drop them on purpose.
  setLogLevel("silent");
  const app = initializeApp({ apiKey: "emulator", projectId }, createTestId());
  const clients = {
    auth: initializeAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, DEFAULT_FUNCTIONS_REGION),
  };
  connectEmulators(clients, "127.0.0.1", ports);
  return clients;
}

/** The app without its screens: the real sync client, Firebase SDK and SQLite storage, on the emulators. */
export class EmulatorDevice {
  private constructor(
    private readonly clients: FirebaseClients,
    readonly environment: SyncEnvironment,
    public syncClient: SyncClient,
  ) {}

  /** Resolves when the session's queries have loaded. */
  static async startDevice(userId: string, ports: EmulatorPorts = testPorts, clockErrorMs = 0) {
    const clients = createEmulatorClients(ports);
    const environment: SyncEnvironment = {
      backend: createFirebaseBackend(clients),
      storage: await createSqliteStorage(openSqliteDatabase()),
      deviceClock: { getTime: () => Date.now() + clockErrorMs },
      createId: createTestId,
      getHardwareId: async () => null,
      subscribeToNetwork: () => () => undefined,
    };
    await environment.backend.signIn(await getTestServices().auth.createCustomToken(userId));
    const device = new EmulatorDevice(clients, environment, await SyncClient.startClient(environment));
    const { restaurantId, actor } = await waitUntil(
      "the account has loaded",
      () => device.session && device.client,
      120_000,
    );
    const isLoaded = (query: Query) => device.client.liveQueries.computeResult(query).status === "ready";
    await waitUntil(
      "the session queries have loaded",
      () => getSessionQueries(restaurantId, actor.role).every(isLoaded),
      120_000,
    );
    return device;
  }

  get session() {
    return this.syncClient.store.getState().session!;
  }

  get client() {
    return this.session.store.getState().restaurantClient!;
  }

  readDocuments<T extends Entity>(query: Query<T>) {
    return this.client.liveQueries.computeResult(query).documents;
  }

  /** What the Firestore SDK holds for `query`, before the app saves it or overlays anything. */
  readSdkResult(query: Query) {
    return new Promise<Entity[]>((resolve, reject) => {
      const unsubscribe = this.environment.backend.subscribeToQuery(this.client.restaurantId, query, {
        onSnapshot: (documents) => {
          unsubscribe();
          resolve(
            evaluateQuery(
              query,
              documents.map(({ data }) => data),
            ),
          );
        },
        onDisconnect: () => undefined,
        onError: reject,
      });
    });
  }

  /** Discards the sync client's memory. Storage and the Auth session remain, as on a phone. */
  async restartApp() {
    await this.syncClient.stopClient();
    this.syncClient = await SyncClient.startClient(this.environment);
  }

  /** Disconnects the listeners until the returned function is called. Commands are still sent. */
  async suspendListeners() {
    const { backend } = this.environment;
    const { restartListeners } = backend;
    backend.restartListeners = () => disableNetwork(this.clients.firestore);
    await backend.restartListeners();
    return () => {
      backend.restartListeners = restartListeners;
      return backend.restartListeners();
    };
  }

  async stopDevice() {
    await this.syncClient.stopClient();
    await deleteApp(this.clients.auth.app);
  }
}
