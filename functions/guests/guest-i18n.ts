import { createInstance, type TFunction } from "i18next";
import type { Rejection } from "@/core/common/rejection";
import { en } from "@/locales/en";
import { hi } from "@/locales/hi";

export const GUEST_LANGUAGES = ["en", "hi"];

export type GuestTranslator = TFunction<["guests", "common", "pos"]>;

const i18n = createInstance();

void i18n.init({
  resources: { en, hi },
  fallbackLng: "en",
  initAsync: false,
  // The `html` template tag escapes its values.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: string): GuestTranslator {
  return i18n.getFixedT(language, ["guests", "common", "pos"]);
}

export function translateRejection({ code, params }: Rejection, language: string): string {
  const defaultValue = getTranslator(language)("common:rejections.internalError");
  return i18n.t(code.replace(".", ":rejections."), { ...params, lng: language, defaultValue });
}
