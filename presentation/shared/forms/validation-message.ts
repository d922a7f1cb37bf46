import type { z } from "zod";
import { i18n } from "@/helpers/i18n";

/** Translates zod's built-in issues. A schema's own message takes precedence over this. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === "" || issue.input === null || issue.input === undefined)
    return i18n.t("validation.required");
  if (issue.code === "too_small") {
    if (issue.origin === "string") return i18n.t("validation.tooShort", { limit: issue.minimum });
    return i18n.t(issue.origin === "array" ? "validation.tooFew" : "validation.tooSmall", {
      limit: issue.minimum,
    });
  }
  if (issue.code === "too_big") {
    if (issue.origin === "string") return i18n.t("validation.tooLong", { limit: issue.maximum });
    return i18n.t(issue.origin === "array" ? "validation.tooMany" : "validation.tooLarge", {
      limit: issue.maximum,
    });
  }
  if (issue.code === "invalid_format" && issue.format === "email") return i18n.t("validation.email");
  if (issue.code === "invalid_format" && issue.path?.at(-1) === "phone") return i18n.t("validation.phone");
  return i18n.t("validation.invalid");
}
