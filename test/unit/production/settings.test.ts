import { inspect } from "node:util";
import { attempt } from "es-toolkit";
import { expect, test } from "vitest";
import { parseCredentials, parseSettings } from "@/functions/settings";

const REQUIRED_SETTINGS = { SMTP_URL: "smtps://user:password@example.com:465", MAIL_FROM: "a@example.com" };

test("a malformed secret is reported without its value", () => {
  const [error] = attempt(() => parseCredentials('{"UPI_API_KEY": hunter2}'));
  expect(inspect(error)).toContain("PAROSA_SECRETS");
  expect(inspect(error)).not.toContain("hunter2");
});

test("a provider URL with credentials is invalid", () => {
  const settings = { ...REQUIRED_SETTINGS, VISION_URL: "https://user:hunter2@example.com" };
  expect(() => parseSettings(settings)).toThrow("VISION_URL");
});

test("an API key with a line break is invalid", () => {
  const settings = { ...REQUIRED_SETTINGS, VISION_API_KEY: "first\nsecond" };
  expect(() => parseSettings(settings)).toThrow("VISION_API_KEY");
});
