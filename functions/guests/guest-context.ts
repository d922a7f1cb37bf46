import type { GuestLink } from "@/core/guests/rules/guest-link";
import type { GuestTranslator } from "./guest-i18n";
import type { GuestMenu } from "./guest-menu";

/** What every route and view knows about a request with a valid token. */
export interface GuestContext extends GuestLink {
  menu: GuestMenu;
  language: string;
  t: GuestTranslator;
}

export interface GuestEnv {
  Bindings: { ipAddress: string };
  Variables: { guest: GuestContext };
}

/** The bundled browser script and style sheet, which the page inlines to load in one round trip. */
export interface PageAssets {
  script: string;
  styles: string;
}
