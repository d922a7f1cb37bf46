import { Hono } from "hono";
import { html } from "hono/html";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { MailMessage } from "@/functions/mail/mailer";
import type { DevPanel } from "./dev-panel";

const MAX_DISPLAYED_MESSAGES = 10;

/** An SMTP server that keeps its messages in memory, newest first. */
export function createMailInbox(): { smtpServer: SMTPServer; panel: DevPanel } {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of session.envelope.rcptTo) messages.unshift({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const routes = new Hono().get("/api/mail", (context) => {
    const address = context.req.query("to")?.trim().toLowerCase();
    return context.json(messages.filter(({ to }) => !address || to === address));
  });
  const renderSection: DevPanel["renderSection"] = () =>
    html`${messages.length === 0 ? html`<p>No mail yet.</p>` : ""}
    ${messages.slice(0, MAX_DISPLAYED_MESSAGES).map(
      ({ to, subject, text }) =>
        html`<h3>${subject} <small>to ${to}</small></h3>
          <pre>${text}</pre>`,
    )}`;
  return { smtpServer, panel: { title: "Mail inbox", routes, renderSection } };
}
