import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "@/locales/en";
import { hi } from "@/locales/hi";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export type Language = "en" | "hi";

export function getDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === "hi" ? "hi" : "en";
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, hi },
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React escapes text, and HTML templates escape their own values.
  interpolation: { escapeValue: false },
});
