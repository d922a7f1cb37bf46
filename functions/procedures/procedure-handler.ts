import type { Actor } from "@/core/common/command";
import type { Procedure, ProcedureAccess } from "@/core/common/procedure";
import type { FunctionServices } from "../services";

export interface PublicCaller {
  ipAddress: string;
}

export interface SignedInCaller extends PublicCaller {
  userId: string;
}

export interface StaffCaller extends SignedInCaller {
  restaurantId: string;
  actor: Actor;
}

type Caller<Access extends ProcedureAccess> = Access extends "public"
  ? PublicCaller
  : Access extends "signedIn"
    ? SignedInCaller
    : StaffCaller;

export interface ProcedureHandler {
  procedure: Procedure;
  handleCall(services: FunctionServices, input: unknown, caller: PublicCaller): Promise<unknown>;
}

/** The dispatcher checks `procedure.access` and parses the input before it calls `handleCall`. */
export function defineHandler<Input, Output, Access extends ProcedureAccess>(
  procedure: Procedure<Input, Output, Access>,
  handleCall: (services: FunctionServices, input: Input, caller: Caller<Access>) => Promise<NoInfer<Output>>,
): ProcedureHandler {
  return { procedure, handleCall };
}
