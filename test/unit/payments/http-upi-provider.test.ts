import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { createHttpUpiProvider } from "@/functions/upi/http-upi-provider";

const NEW_REQUEST = { reference: "ref", merchantId: "restaurant", amount: 100, expiresInSeconds: 960 };

async function startProvider(listener: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpUpiProvider(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, "key");
}

function startProviderWithResponse(status: number, body: unknown = {}) {
  return startProvider((_request, response) => response.writeHead(status).end(JSON.stringify(body)));
}

test("a QR image is passed through unchanged", async () => {
  const qr = { kind: "image", value: "data:image/png;base64,AAAA" };
  const provider = await startProviderWithResponse(201, { qr });
  expect(await provider.createRequest(NEW_REQUEST)).toEqual(qr);
});

test.each([
  [403, "unknownMerchant"],
  [429, "rateLimited"],
  [500, "unavailable"],
])("HTTP %i is an error of kind %s", async (status, kind) => {
  const provider = await startProviderWithResponse(status);
  await expect(provider.createRequest(NEW_REQUEST)).rejects.toMatchObject({ kind });
});

test("a dropped connection is an error of kind unavailable", async () => {
  const provider = await startProvider((request) => request.socket.destroy());
  await expect(provider.getStatus("ref")).rejects.toMatchObject({ kind: "unavailable" });
});

test.each([
  [200, { status: "deemed" }],
  [404, {}],
])("the status response %i %j means pending", async (status, body) => {
  const provider = await startProviderWithResponse(status, body);
  expect(await provider.getStatus("ref")).toEqual({ status: "pending" });
});

test.each([undefined, 0, 210.5, "21000"])(
  "a paid status with paidAmount %j is an error",
  async (paidAmount) => {
    const provider = await startProviderWithResponse(200, { status: "paid", paidAmount, transactionId: "1" });
    await expect(provider.getStatus("ref")).rejects.toMatchObject({ kind: "unavailable" });
  },
);

test("a provider need not implement cancellation", async () => {
  const provider = await startProviderWithResponse(501);
  await expect(provider.cancelRequest("ref")).resolves.toBeUndefined();
});
