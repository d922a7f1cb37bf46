import { randomInt } from "node:crypto";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import { html } from "hono/html";
import { z } from "zod";
import { formatMoney } from "@/core/common/money";
import { SECOND_MS } from "@/core/common/time";
import { UPI_CURRENCY } from "@/core/payments/models/upi-request.model";
import { buildUpiLink } from "@/core/payments/rules/upi-link";
import type { UpiStatusReport } from "@/functions/upi/upi-provider";
import type { DevPanel } from "../server/dev-panel";

const API_KEY = "fake-upi-key";
/** No bank has this handle, so a real UPI app cannot pay the fake's QR codes. */
const PAYEE = { upiId: "merchant@invalid", payeeName: "Fake UPI Provider" };
const MAX_DISPLAYED_REQUESTS = 10;

const newRequestSchema = z.object({
  reference: z.string().regex(/^[A-Za-z0-9]{1,35}$/),
  merchantId: z.string().min(1),
  amount: z.int().min(1),
  expiresInSeconds: z.int().min(900),
});

interface FakeRequest extends z.infer<typeof newRequestSchema> {
  report: UpiStatusReport;
}

interface FakeState {
  requests: Map<string, FakeRequest>;
  isRateLimited: boolean;
}

function createPaidReport(paidAmount: number): UpiStatusReport {
  return { status: "paid", paidAmount, transactionId: String(randomInt(1e11, 1e12)) };
}

const actionSchema = z.enum(["pay", "underpay", "overpay", "fail", "expire"]);
export type FakeUpiAction = z.infer<typeof actionSchema>;

const ACTIONS: Record<FakeUpiAction, { label: string; createReport(amount: number): UpiStatusReport }> = {
  pay: { label: "Pay", createReport: createPaidReport },
  underpay: { label: "Pay half", createReport: (amount) => createPaidReport(Math.ceil(amount / 2)) },
  overpay: { label: "Pay ₹10 more", createReport: (amount) => createPaidReport(amount + 1000) },
  fail: { label: "Fail", createReport: () => ({ status: "failed" }) },
  expire: { label: "Expire", createReport: () => ({ status: "expired" }) },
};

function expireRequest(request: FakeRequest): void {
  if (request.report.status === "pending") request.report = { status: "expired" };
}

/** The contract of `docs/integrations/upi.md`. */
function createProviderRoutes(state: FakeState): Hono {
  return new Hono()
    .use(bearerAuth({ token: API_KEY }))
    .use(async (context, next) => (state.isRateLimited ? context.body(null, 429) : next()))
    .post("/requests", async (context) => {
      const { data, error } = newRequestSchema.safeParse(await context.req.json());
      if (error) return context.json({ error: error.message }, 400);
      if (state.requests.has(data.reference)) return context.json({ error: "Duplicate reference" }, 409);
      const request: FakeRequest = { ...data, report: { status: "pending" } };
      state.requests.set(data.reference, request);
      setTimeout(() => expireRequest(request), data.expiresInSeconds * SECOND_MS).unref();
      return context.json({ qr: { kind: "text", value: buildUpiLink({ ...PAYEE, ...data }) } }, 201);
    })
    .get("/requests/:reference", (context) => {
      const request = state.requests.get(context.req.param("reference"));
      return request ? context.json(request.report) : context.notFound();
    })
    .post("/requests/:reference/cancel", (context) => {
      const request = state.requests.get(context.req.param("reference"));
      if (!request) return context.notFound();
      if (request.report.status !== "pending") return context.body(null, 409);
      request.report = { status: "failed" };
      return context.body(null, 204);
    });
}

function createControlRoutes(state: FakeState): Hono {
  return new Hono()
    .post("/rate-limit/:setting", (context) => {
      state.isRateLimited = context.req.param("setting") === "on";
      return context.redirect("/", 303);
    })
    .post("/requests/:reference/:action", (context) => {
      const request = state.requests.get(context.req.param("reference"));
      const action = actionSchema.safeParse(context.req.param("action")).data;
      if (!request || !action) return context.notFound();
      if (request.report.status !== "paid") request.report = ACTIONS[action].createReport(request.amount);
      return context.redirect("/", 303);
    });
}

function renderControl(path: string, label: string): ReturnType<typeof html> {
  return html`<form method="post" action="/upi/controls/${path}"><button>${label}</button></form> `;
}

function renderRequestControls({ reference, report }: FakeRequest): ReturnType<typeof html>[] {
  if (report.status === "paid") return [];
  if (report.status !== "pending") return [renderControl(`requests/${reference}/pay`, "Pay late")];
  return actionSchema.options.map((action) =>
    renderControl(`requests/${reference}/${action}`, ACTIONS[action].label),
  );
}

function renderSection({ requests, isRateLimited }: FakeState): ReturnType<typeof html> {
  const newestRequests = [...requests.values()].reverse().slice(0, MAX_DISPLAYED_REQUESTS);
  const rateLimitControl = isRateLimited
    ? renderControl("rate-limit/off", "Stop answering 429")
    : renderControl("rate-limit/on", "Answer 429");
  return html`${rateLimitControl}
  ${requests.size === 0 ? html`<p>No requests yet. Choose Pay, then UPI, on a tab.</p>` : ""}
  ${newestRequests.map(
    (request) =>
      html`<h3>
          ${formatMoney(request.amount, UPI_CURRENCY)} ${request.report.status}
          <small>${request.reference}</small>
        </h3>
        ${renderRequestControls(request)}`,
  )}`;
}

export function createFakeUpiServer(): DevPanel {
  const state: FakeState = { requests: new Map(), isRateLimited: false };
  const routes = new Hono()
    .route("/upi/v1", createProviderRoutes(state))
    .route("/upi/controls", createControlRoutes(state));
  return { title: "UPI provider", routes, renderSection: () => renderSection(state) };
}
