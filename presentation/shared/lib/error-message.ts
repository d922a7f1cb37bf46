import type { CommandType } from "@/core/common/command";
import { RejectionError, type Rejection } from "@/core/common/rejection";
import { i18n } from "@/helpers/i18n";

/** `key` has the form `<namespace>.<name>`. A newer server can send one that this build lacks. */
function translateMessageKey(
  section: string,
  key: string,
  defaultValue: string,
  params: Rejection["params"] = {},
): string {
  return i18n.t(key.replace(".", `:${section}.`), { ...params, defaultValue });
}

export function getRejectionMessage({ code, params }: Rejection): string {
  return translateMessageKey("rejections", code, i18n.t("rejections.internalError"), params);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RejectionError
    ? getRejectionMessage(error.rejection)
    : i18n.t("rejections.internalError");
}

export function getCommandLabel(type: CommandType | string): string {
  return translateMessageKey("commands", type, type);
}
