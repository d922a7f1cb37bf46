import { LIMITS } from "@/core/common/limits";
import { DAY_MS } from "@/core/common/time";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { inviteStaffProcedure } from "@/core/staff/procedures/team.procedures";
import { inviteStaff } from "@/core/staff/rules/invite-staff";
import { getOrCreateUser } from "../auth/user-directory";
import { executeServerCommand } from "../commands/execute-server-command";
import { trySendMail } from "../mail/try-send-mail";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { consumeRateLimit, type RateLimit } from "../security/rate-limit";
import { createInvitationMail } from "./invitation-mail";

const INVITATIONS_PER_INVITER: RateLimit = { name: "invitationsPerInviter", maxCount: 250, windowMs: DAY_MS };
const INVITATIONS_PER_RECIPIENT: RateLimit = {
  name: "invitationsPerRecipient",
  maxCount: 5,
  windowMs: DAY_MS,
};

function getDefaultName(email: string): string {
  return email.slice(0, Math.min(email.indexOf("@"), LIMITS.nameLength));
}

const inviteStaffHandler = defineHandler(
  inviteStaffProcedure,
  async (services, { invitationId, email, name, role }, { actor, restaurantId }) => {
    await consumeRateLimit(services, INVITATIONS_PER_INVITER, actor.id);
    // Counted per inviter, so that nobody can use up another restaurant's invitations to an address.
    await consumeRateLimit(services, INVITATIONS_PER_RECIPIENT, `${actor.id}:${email}`);
    const id = await getOrCreateUser(services, email);
    const invitee = { id, restaurantId, email, role, name: name || getDefaultName(email) };
    const invitation = await executeServerCommand(
      services,
      { commandId: `invite-${id}-${invitationId}`, restaurantId, type: "team.inviteStaff", actor },
      (transaction, context) => ({
        role: inviteStaff(transaction, invitee, context).role,
        restaurantName: transaction.getOrReject(restaurantCollection, restaurantId).name,
      }),
    );
    const message = createInvitationMail({ ...invitation, email, inviterName: actor.name });
    return { isMailed: await trySendMail(services.mailer, message) };
  },
);

export const teamHandlers: ProcedureHandler[] = [inviteStaffHandler];
