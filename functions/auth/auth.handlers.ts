import {
  deleteAccountProcedure,
  requestCodeProcedure,
  SIGN_IN_CODE_TTL_MINUTES,
  syncAccountProcedure,
  verifyCodeProcedure,
} from "@/core/auth/procedures/auth.procedures";
import { RejectionError } from "@/core/common/rejection";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/common/time";
import { trySendMail } from "../mail/try-send-mail";
import { defineHandler, type ProcedureHandler } from "../procedures/procedure-handler";
import { consumeRateLimit, type RateLimit } from "../security/rate-limit";
import { deleteAccount } from "./delete-account";
import { issueSignInCode, redeemSignInCode } from "./sign-in-code";
import { syncAccount } from "./sync-account";
import { getOrCreateUser } from "./user-directory";

const CODES_PER_IP_ADDRESS: RateLimit = { name: "codesPerIpAddress", maxCount: 250, windowMs: HOUR_MS };
const CODES_PER_EMAIL: RateLimit = { name: "codesPerEmail", maxCount: 5, windowMs: 15 * MINUTE_MS };
const DAILY_CODES_PER_EMAIL: RateLimit = { name: "dailyCodesPerEmail", maxCount: 25, windowMs: DAY_MS };

const requestCodeHandler = defineHandler(requestCodeProcedure, async (services, { email }, { ipAddress }) => {
  await consumeRateLimit(services, CODES_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(services, CODES_PER_EMAIL, email);
  await consumeRateLimit(services, DAILY_CODES_PER_EMAIL, email);
  const code = await issueSignInCode(services, email);
  const isMailed = await trySendMail(services.mailer, {
    to: email,
    subject: "Your Parosa sign-in code",
    text:
      `Your Parosa sign-in code is ${code}.\n\n` +
      `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
  });
  if (!isMailed) throw new RejectionError("auth.mailFailed");
  return null;
});

const verifyCodeHandler = defineHandler(verifyCodeProcedure, async (services, { email, code }) => {
  await redeemSignInCode(services, email, code);
  const userId = await getOrCreateUser(services, email);
  await syncAccount(services, userId);
  // Claims in a custom token would survive token refreshes and override later role changes.
  return { customToken: await services.auth.createCustomToken(userId) };
});

const syncAccountHandler = defineHandler(
  syncAccountProcedure,
  async (services, { restaurantId }, { userId }) => {
    const account = await syncAccount(services, userId, restaurantId);
    if (restaurantId && account.currentRestaurantId !== restaurantId)
      throw new RejectionError("common.noStaffAccess");
    return null;
  },
);

const deleteAccountHandler = defineHandler(deleteAccountProcedure, async (services, _input, { userId }) => {
  await deleteAccount(services, userId);
  return null;
});

export const authHandlers: ProcedureHandler[] = [
  requestCodeHandler,
  verifyCodeHandler,
  syncAccountHandler,
  deleteAccountHandler,
];
