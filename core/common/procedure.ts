import { z } from "zod";
import { idSchema } from "./fields";
import { LIMITS } from "./limits";
import type { Permission } from "./permissions";

export type ProcedureAccess = "public" | "signedIn" | Permission;

/** The contract of a server call that needs Auth or an external service, and so cannot be a command. */
export interface Procedure<
  Input = unknown,
  Output = unknown,
  Access extends ProcedureAccess = ProcedureAccess,
> {
  name: string;
  access: Access;
  input: z.ZodType<Input>;
  output: z.ZodType<Output>;
  /** How long the device waits for the response, if the default is too short. */
  timeoutMs?: number;
}

export function defineProcedure<Input, Output, Access extends ProcedureAccess>(
  procedure: Procedure<Input, Output, Access>,
): Procedure<Input, Output, Access> {
  return procedure;
}

export const procedureRequestSchema = z.object({
  name: z.string().max(LIMITS.nameLength),
  restaurantId: idSchema.nullable(),
  input: z.unknown(),
});
export type ProcedureRequest = z.infer<typeof procedureRequestSchema>;
