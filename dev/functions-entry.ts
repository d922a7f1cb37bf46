import { DEFAULT_FUNCTIONS_REGION } from "@/core/common/deployment";
import { createFunctions } from "@/functions/create-functions";
import { createDevServices } from "./stack/dev-services";

export const { executeCommands, callProcedure, images, guest } = createFunctions(
  () => createDevServices(Number(process.env.PAROSA_PORT_OFFSET)),
  { region: DEFAULT_FUNCTIONS_REGION },
);
