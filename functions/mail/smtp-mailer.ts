import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

/** `smtpUrl` has the form `smtps://user:password@host:465`. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    sendMail: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}
