import { useCallback } from "react";
import type { Command } from "@/core/common/command";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useRestaurantClient } from "../context/restaurant-context";

/**
 * Returns a function that queues `command` without waiting for the server. It resolves with false, after
 * showing the reason, if the command was not stored. Forms use `RestaurantClient.executeCommand` instead.
 */
export function useEnqueueCommand<Payload, Result, Input>(
  command: Command<Payload, Result, Input>,
): (input: Input) => Promise<boolean> {
  const client = useRestaurantClient();
  return useCallback(
    async (input) => {
      try {
        await client.enqueueCommand(command, input);
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [client, command],
  );
}
