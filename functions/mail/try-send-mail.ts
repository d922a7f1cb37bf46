import { error as logError } from "firebase-functions/logger";
import type { Mailer, MailMessage } from "./mailer";

/** Returns whether the mail server accepted `message`. Only the error's code is logged, since its text can hold the address. */
export async function trySendMail(mailer: Mailer, message: MailMessage): Promise<boolean> {
  try {
    await mailer.sendMail(message);
    return true;
  } catch (error) {
    logError("Sending mail failed", { smtpErrorCode: (error as { code?: string }).code });
    return false;
  }
}
