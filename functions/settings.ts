import { z } from "zod";

// `fetch` rejects a URL with credentials and a header with a line break, and its error quotes the value.
const URL_WITH_CREDENTIALS = /^\w+:\/\/[^/]*@/;
const optionalApiKeySchema = z
  .string()
  .trim()
  .regex(/^[\x20-\x7e]+$/)
  .optional();
const optionalUrlSchema = z
  .url({ protocol: /^https?$/ })
  .refine((url) => !URL_WITH_CREDENTIALS.test(url))
  .transform((url) => url.replace(/\/$/, ""))
  .optional();

const settingsSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    UPI_URL: optionalUrlSchema,
    UPI_API_KEY: optionalApiKeySchema,
    DELIVERY_A_URL: optionalUrlSchema,
    DELIVERY_B_URL: optionalUrlSchema,
    VISION_URL: optionalUrlSchema,
    VISION_MODEL: z.string().optional(),
    VISION_API_KEY: optionalApiKeySchema,
  })
  .refine(({ UPI_URL, UPI_API_KEY }) => !UPI_URL || UPI_API_KEY, { path: ["UPI_API_KEY"] });
type Settings = z.infer<typeof settingsSchema>;

/** The error has no `cause`, because a JSON syntax error quotes part of `json`. */
export function parseCredentials(json: string): Record<string, string> {
  try {
    return z.record(z.string(), z.string()).parse(JSON.parse(json));
  } catch {
    throw new Error("PAROSA_SECRETS must be a JSON object with string values. See functions/.env.example.");
  }
}

/** An empty variable counts as unset. The error names variables and never their values. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  const names = parsed.error.issues.map(({ path }) => path.join("."));
  throw new Error(`Missing or invalid Functions settings: ${names.join(", ")}. See functions/.env.example.`);
}
