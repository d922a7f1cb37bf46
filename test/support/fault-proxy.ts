import { once } from "node:events";
import { createServer as createHttpServer, type IncomingMessage, type ServerResponse } from "node:http";
import {
  connect,
  createServer as createTcpServer,
  type AddressInfo,
  type Server,
  type Socket,
} from "node:net";
import { text as readText } from "node:stream/consumers";
import { delay, Semaphore } from "es-toolkit";
import { testPorts } from "./test-stack";

export const REQUEST_FAULTS = ["dropRequest", "dropReply", "repeatRequest", "repeatRequestLate"] as const;
export type RequestFault = (typeof REQUEST_FAULTS)[number];

/** `cut` resets connections. `stalled` accepts traffic and delivers it only when the link is up again. */
type LinkState = "up" | "cut" | "stalled";

const LATE_REPEAT_DELAY_MS = 1500;
/** The Functions emulator starts a process for each concurrent call. */
const upstreamSlots = new Semaphore(4);

async function forwardRequest(request: IncomingMessage, body: string) {
  await upstreamSlots.acquire();
  try {
    const headers = {
      "content-type": "application/json",
      authorization: request.headers.authorization ?? "",
    };
    const reply = await fetch(`http://127.0.0.1:${testPorts.functions}${request.url}`, {
      method: "POST",
      headers,
      body,
    });
    return { status: reply.status, body: await reply.text() };
  } finally {
    upstreamSlots.release();
  }
}

async function listenOnLoopback(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

/** One device's link to the Functions and Firestore emulators, on loopback. */
export class FaultProxy {
  faultCount = 0;
  linkState: LinkState = "up";
  /** Called for each request that carries commands. */
  chooseRequestFault: () => RequestFault | null = () => null;
  private readonly functionsServer = createHttpServer((request, response) => {
    this.handleFunctionsRequest(request, response).catch(() => response.destroy());
  });
  private readonly firestoreServer = createTcpServer((socket) => this.handleFirestoreSocket(socket));
  private readonly sockets = new Set<Socket>();
  private stalledDeliveries: (() => void)[] = [];

  async startProxy() {
    const [functions, firestore] = await Promise.all([
      listenOnLoopback(this.functionsServer),
      listenOnLoopback(this.firestoreServer),
    ]);
    return { functions, firestore, auth: testPorts.auth };
  }

  stopProxy() {
    this.resetConnections();
    this.functionsServer.close();
    this.firestoreServer.close();
  }

  setLinkState(linkState: LinkState) {
    this.linkState = linkState;
    if (linkState === "up") for (const deliver of this.stalledDeliveries.splice(0)) deliver();
    else this.faultCount += 1;
    if (linkState === "cut") this.resetConnections();
  }

  private resetConnections() {
    this.stalledDeliveries = [];
    this.functionsServer.closeAllConnections();
    for (const socket of this.sockets) socket.destroy();
  }

  private deliverWhenUp(deliver: () => void) {
    if (this.linkState === "stalled") this.stalledDeliveries.push(deliver);
    else deliver();
  }

  private handleFirestoreSocket(client: Socket) {
    if (this.linkState === "cut") return void client.destroy();
    const upstream = connect(testPorts.firestore, "127.0.0.1");
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      this.sockets.add(source);
      source.setNoDelay();
      source.on("data", (chunk) => this.deliverWhenUp(() => destination.write(chunk)));
      source.on("error", () => destination.destroy());
      source.on("close", () => {
        this.sockets.delete(source);
        destination.destroy();
      });
    }
  }

  private async handleFunctionsRequest(request: IncomingMessage, response: ServerResponse) {
    const body = await readText(request);
    await new Promise<void>((resolve) => this.deliverWhenUp(resolve));
    if (this.linkState === "cut") return response.destroy();

    const fault = JSON.parse(body).data.commands?.length > 0 ? this.chooseRequestFault() : null;
    if (fault) this.faultCount += 1;
    if (fault === "dropRequest") return response.destroy();
    if (fault === "repeatRequest" || fault === "repeatRequestLate") {
      delay(fault === "repeatRequest" ? 0 : LATE_REPEAT_DELAY_MS)
        .then(() => forwardRequest(request, body))
        .catch(() => undefined);
    }
    const reply = await forwardRequest(request, body);
    if (fault === "dropReply") return response.destroy();
    this.deliverWhenUp(() =>
      response.writeHead(reply.status, { "content-type": "application/json" }).end(reply.body),
    );
  }
}
