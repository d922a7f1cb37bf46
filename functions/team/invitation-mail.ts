import type { Role } from "@/core/common/permissions";
import type { MailMessage } from "../mail/mailer";

const ROLE_PHRASES: Record<Role, string> = {
  owner: "an owner",
  manager: "a manager",
  captain: "a captain",
  waiter: "a waiter",
  kitchen: "kitchen staff",
};

interface Invitation {
  email: string;
  role: Role;
  inviterName: string;
  restaurantName: string;
}

export function createInvitationMail({ email, role, inviterName, restaurantName }: Invitation): MailMessage {
  const paragraphs = [
    `${inviterName} has added you to ${restaurantName} as ${ROLE_PHRASES[role]}.`,
    "Open the Parosa app and sign in with this e-mail address. There is no password: a code is mailed to you.",
    "If you already use Parosa at another restaurant, you can switch under Settings, Your restaurants.",
  ];
  return {
    to: email,
    subject: `You are invited to ${restaurantName} on Parosa`,
    text: paragraphs.join("\n\n"),
  };
}
