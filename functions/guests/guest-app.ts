import { error as logError } from "firebase-functions/logger";
import { Hono, type Context } from "hono";
import { compress } from "hono/compress";
import { etag } from "hono/etag";
import { languageDetector } from "hono/language";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { RejectionError, type Rejection, type RejectionCode } from "@/core/common/rejection";
import { getImageUrl } from "@/core/images/rules/image-url";
import type { FunctionServices } from "../services";
import { runTransaction } from "../store/run-transaction";
import type { GuestEnv, PageAssets } from "./guest-context";
import { getTranslator, GUEST_LANGUAGES, translateRejection } from "./guest-i18n";
import { findDish } from "./guest-menu";
import { GuestMenuCache } from "./guest-menu-cache";
import { limitBodySize, limitRequestRate, resolveGuestLink, setSecurityHeaders } from "./guest-middleware";
import { statusRequestSchema } from "./guest-protocol";
import { readGuestStatus } from "./guest-status";
import { createTableRoutes, parseBody } from "./table-routes";
import { renderErrorPage } from "./views/document";
import { renderMenuPage } from "./views/menu-page";

const LINK_PATH = "/:restaurantId/:token";
/** The root of the HTTP Functions, relative to `/guest/{restaurantId}/{token}/photos/{dishKey}`. */
const FUNCTIONS_URL_FROM_PHOTO = "../../../..";

/** Any other rejection has status 422. */
const HTTP_STATUSES: Partial<Record<RejectionCode, ContentfulStatusCode>> = {
  "common.invalidInput": 400,
  "guests.menuOnly": 403,
  "guests.linkEnded": 404,
  "common.payloadTooLarge": 413,
  "common.rateLimited": 429,
  "common.internalError": 500,
};

/** The page's script asks for JSON. Any other client gets a whole page. */
function sendRejection(context: Context, rejection: Rejection, assets: PageAssets): Response {
  const language = context.get("language");
  const status = HTTP_STATUSES[rejection.code] ?? 422;
  const message = translateRejection(rejection, language);
  if (context.req.header("Accept")?.includes("application/json")) return context.json({ message }, status);
  const title = getTranslator(language)(status === 404 ? "page.linkEndedTitle" : "page.errorTitle");
  return context.html(renderErrorPage({ language, title, styles: assets.styles }, message), status);
}

export function createGuestApp(services: FunctionServices, assets: PageAssets): Hono<GuestEnv> {
  const app = new Hono<GuestEnv>();
  const menuCache = new GuestMenuCache(services);

  app.use(compress());
  app.use(setSecurityHeaders(assets));
  app.use(
    languageDetector({
      supportedLanguages: GUEST_LANGUAGES,
      order: ["querystring", "header"],
      caches: false,
    }),
  );
  app.use(limitRequestRate(services.clock));
  app.use(limitBodySize());
  app.use(`${LINK_PATH}/*`, resolveGuestLink(services, menuCache));

  app.get(LINK_PATH, etag(), (context) => {
    context.header("Cache-Control", "private, no-cache");
    return context.html(renderMenuPage(context.var.guest, assets));
  });

  // The redirect keeps the random image ids, which do not compress, out of the page.
  app.get(`${LINK_PATH}/photos/:dishKey`, (context) => {
    const { menu } = context.var.guest;
    const imageId = findDish(menu, context.req.param("dishKey"))?.imageId;
    if (!imageId) return context.body(null, 404);
    context.header("Cache-Control", "private, max-age=600");
    return context.redirect(getImageUrl(FUNCTIONS_URL_FROM_PHOTO, menu.restaurant.id, imageId));
  });

  app.post(`${LINK_PATH}/status`, async (context) => {
    const { guest } = context.var;
    const { orderIds } = await parseBody(context, statusRequestSchema);
    const status = await runTransaction(services, guest.menu.restaurant.id, (transaction) =>
      readGuestStatus(transaction, guest, orderIds),
    );
    return context.json(status);
  });

  app.route(LINK_PATH, createTableRoutes(services, menuCache));

  app.notFound((context) => sendRejection(context, { code: "guests.linkEnded", params: {} }, assets));
  app.onError((error, context) => {
    if (error instanceof RejectionError) return sendRejection(context, error.rejection, assets);
    logError("Guest request failed", error);
    return sendRejection(context, { code: "common.internalError", params: {} }, assets);
  });
  return app;
}
