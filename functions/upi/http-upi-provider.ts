import { z } from "zod";
import { amountSchema, nameSchema } from "@/core/common/fields";
import { upiQrSchema } from "@/core/payments/models/upi-request.model";
import { UpiProviderError, type UpiProvider, type UpiStatusReport } from "./upi-provider";

const REQUEST_TIMEOUT_MS = 8000;
const ERROR_KINDS: Record<number, UpiProviderError["kind"]> = { 403: "unknownMerchant", 429: "rateLimited" };
/** Not found, already ended, and not implemented: in each case there is nothing to cancel. */
const CANCEL_NO_OP_STATUSES = [404, 409, 501];

const statusReportSchema: z.ZodType<UpiStatusReport> = z.union([
  z.object({ status: z.literal("paid"), paidAmount: amountSchema.min(1), transactionId: nameSchema }),
  z.object({ status: z.enum(["failed", "expired"]) }),
  z
    .object({ status: z.string().refine((status) => status !== "paid") })
    .transform(() => ({ status: "pending" as const })),
]);

function assertSuccess({ ok, status, url }: Response): void {
  if (ok) return;
  const message = `UPI provider returned HTTP ${status} for ${new URL(url).pathname}`;
  throw new UpiProviderError(ERROR_KINDS[status] ?? "unavailable", message);
}

async function parseResponse<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  assertSuccess(response);
  try {
    return schema.parse(await response.json());
  } catch (cause) {
    throw new UpiProviderError("unavailable", "UPI provider sent an invalid response body", { cause });
  }
}

export function createHttpUpiProvider(baseUrl: string, apiKey: string): UpiProvider {
  const sendRequest = async (method: "GET" | "POST", path: string, body?: object): Promise<Response> => {
    try {
      return await fetch(`${baseUrl}${path}`, {
        method,
        headers: { authorization: `Bearer ${apiKey}`, "content-type": "application/json" },
        body: body && JSON.stringify(body),
        redirect: "error",
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
    } catch (cause) {
      throw new UpiProviderError("unavailable", `UPI provider did not respond to ${method} ${path}`, {
        cause,
      });
    }
  };

  return {
    async createRequest(request) {
      const response = await sendRequest("POST", "/v1/requests", request);
      const { qr } = await parseResponse(response, z.object({ qr: upiQrSchema }));
      return qr;
    },
    async getStatus(reference) {
      const response = await sendRequest("GET", `/v1/requests/${reference}`);
      return response.status === 404 ? { status: "pending" } : parseResponse(response, statusReportSchema);
    },
    async cancelRequest(reference) {
      const response = await sendRequest("POST", `/v1/requests/${reference}/cancel`, {});
      if (!CANCEL_NO_OP_STATUSES.includes(response.status)) assertSuccess(response);
    },
  };
}
