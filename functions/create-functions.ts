import { memoize } from "es-toolkit";
import { onCall, onRequest, type HttpsFunction } from "firebase-functions/https";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";
import type { GlobalOptions } from "firebase-functions/options";
import { executeDeviceCommands } from "./commands/execute-device-commands";
import { createGuestHandler } from "./guests/guest-handler";
import { createImageHandler } from "./images/serve-image";
import { dispatchProcedure } from "./procedures/dispatch-procedure";
import { runScheduledJobs } from "./scheduled-jobs";
import { getClientAddress } from "./security/client-address";
import type { FunctionServices } from "./services";

interface DeploymentOptions extends Pick<GlobalOptions, "region" | "secrets" | "memory" | "maxInstances"> {
  /** Warm instances of `executeCommands`. */
  minInstances?: GlobalOptions["minInstances"];
}

interface CloudFunctions {
  executeCommands: HttpsFunction;
  callProcedure: HttpsFunction;
  images: HttpsFunction;
  guest: HttpsFunction;
  scheduledJobs: ScheduleFunction;
}

/** `createServices` runs on the first request, because secrets are not available while a deployment loads the code. */
export function createFunctions(
  createServices: () => FunctionServices,
  { minInstances = 0, ...options }: DeploymentOptions,
): CloudFunctions {
  // `memoize` caches no failure, so every request reports invalid settings. `once` would return `undefined`.
  const getServices = memoize(createServices);
  const getImageHandler = memoize(() => createImageHandler(getServices()));
  const getGuestHandler = memoize(() => createGuestHandler(getServices()));
  return {
    executeCommands: onCall({ ...options, minInstances }, ({ auth, data }) =>
      executeDeviceCommands(getServices(), auth?.uid, data),
    ),
    callProcedure: onCall({ ...options, timeoutSeconds: 300 }, ({ auth, data, rawRequest }) =>
      dispatchProcedure(getServices(), { userId: auth?.uid, ipAddress: getClientAddress(rawRequest) }, data),
    ),
    images: onRequest(options, (request, response) => getImageHandler()(request, response)),
    guest: onRequest(options, (request, response) => getGuestHandler()(request, response)),
    scheduledJobs: onSchedule({ ...options, schedule: "* * * * *", timeoutSeconds: 300 }, () =>
      runScheduledJobs(getServices()),
    ),
  };
}
