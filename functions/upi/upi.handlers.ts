import type { ProcedureHandler } from "../procedures/procedure-handler";

export const upiHandlers: ProcedureHandler[] = [];
