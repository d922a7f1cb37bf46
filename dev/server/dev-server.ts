import { once } from "node:events";
import { createServer } from "node:http";
import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { emailSchema } from "@/core/common/fields";
import { getOrCreateUser } from "@/functions/auth/user-directory";
import { createFakeDeliveryServer } from "../fakes/fake-delivery-server";
import { createFakeUpiServer } from "../fakes/fake-upi-server";
import { createFakeVisionServer } from "../fakes/fake-vision-server";
import type { StackPorts } from "../stack-address";
import type { DevServices } from "../stack/dev-services";
import { renderDevPage } from "./dev-page";
import { createMailInbox } from "./mail-inbox";

/** Serves the dev page, the mail inbox and the fake services. Resolves with a function that stops them. */
export async function startDevServer(
  host: string,
  ports: StackPorts,
  services: DevServices,
): Promise<() => void> {
  const { smtpServer, panel: mailPanel } = createMailInbox();
  const panels = [
    mailPanel,
    createFakeUpiServer(),
    createFakeDeliveryServer("A"),
    createFakeDeliveryServer("B"),
    createFakeVisionServer(),
  ];

  const app = new Hono().use(cors());
  for (const { routes } of panels) app.route("/", routes);
  app.get("/", (context) =>
    context.html(renderDevPage(panels, new URL(`http://${new URL(context.req.url).hostname}:${ports.app}`))),
  );
  app.get("/api/token", async (context) => {
    const userId = await getOrCreateUser(services, emailSchema.parse(context.req.query("email")));
    return context.text(await services.auth.createCustomToken(userId));
  });

  const httpServer = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false })).listen(
    ports.devServer,
    host,
  );
  await Promise.all([
    once(httpServer, "listening"),
    once(smtpServer.listen(ports.smtp, "127.0.0.1"), "listening"),
  ]);
  return () => {
    httpServer.close().closeAllConnections();
    smtpServer.close();
  };
}
