import type { ProcedureHandler } from "../procedures/procedure-handler";

export const photoHandlers: ProcedureHandler[] = [];
