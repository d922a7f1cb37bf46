import { z } from "zod";

const optionalUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/$/, ""))
  .optional();

const settingsSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    UPI_URL: optionalUrlSchema,
    UPI_API_KEY: z.string().optional(),
    DELIVERY_A_URL: optionalUrlSchema,
    DELIVERY_B_URL: optionalUrlSchema,
    VISION_URL: optionalUrlSchema,
    VISION_MODEL: z.string().optional(),
    VISION_API_KEY: z.string().optional(),
  })
  .refine(({ UPI_URL, UPI_API_KEY }) => !UPI_URL || UPI_API_KEY, { path: ["UPI_API_KEY"] });
type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. The error names variables and never their values. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  const names = parsed.error.issues.map(({ path }) => path.join("."));
  throw new Error(`Missing or invalid Functions settings: ${names.join(", ")}. See functions/.env.example.`);
}
