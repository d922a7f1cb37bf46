import { error as logError } from "firebase-functions/logger";
import { assertPermission, type Outcome } from "@/core/common/command";
import { procedureRequestSchema, type ProcedureAccess } from "@/core/common/procedure";
import { createDocumentQuery } from "@/core/common/query";
import { parseInput, RejectionError } from "@/core/common/rejection";
import { staffCollection } from "@/core/staff/models/staff.model";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";
import type { PublicCaller, SignedInCaller, StaffCaller } from "./procedure-handler";
import { PROCEDURE_HANDLERS } from "./procedure-handlers";

interface RequestOrigin extends PublicCaller {
  userId: string | undefined;
}

async function authorizeCaller(
  services: FunctionServices,
  access: ProcedureAccess,
  { userId, ipAddress }: RequestOrigin,
  restaurantId: string | null,
): Promise<PublicCaller | SignedInCaller | StaffCaller> {
  if (access === "public") return { ipAddress };
  if (!userId) throw new RejectionError("common.signedOut");
  if (access === "signedIn") return { ipAddress, userId };
  if (!restaurantId) throw new RejectionError("common.noStaffAccess");
  const [actor] = await readQuery(services, restaurantId, createDocumentQuery(staffCollection, userId));
  if (!actor) throw new RejectionError("common.noStaffAccess");
  assertPermission(actor, access);
  return { ipAddress, userId, restaurantId, actor };
}

export async function dispatchProcedure(
  services: FunctionServices,
  origin: RequestOrigin,
  data: unknown,
): Promise<Outcome> {
  try {
    const { name, restaurantId, input } = parseInput(procedureRequestSchema, data);
    const handler = PROCEDURE_HANDLERS.find(({ procedure }) => procedure.name === name);
    if (!handler) throw new RejectionError("common.unknownCommand");
    const caller = await authorizeCaller(services, handler.procedure.access, origin, restaurantId);
    const result = await handler.handleCall(services, parseInput(handler.procedure.input, input), caller);
    return { status: "applied", result };
  } catch (error) {
    if (error instanceof RejectionError) return { status: "rejected", rejection: error.rejection };
    logError("Procedure threw an unexpected error", error);
    return { status: "rejected", rejection: { code: "common.internalError", params: {} } };
  }
}
