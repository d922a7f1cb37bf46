import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

interface AsyncAction<Input> {
  runAction: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

/** Tracks an asynchronous action. A call while one is running is ignored, so a double tap runs it once. */
export function useAsyncAction<Input = void>(action: (input: Input) => Promise<unknown>): AsyncAction<Input> {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    // The default mode would pause the action offline, but the sync layer handles connectivity.
    networkMode: "always",
    mutationFn: action,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  const runAction = (input: Input): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  };
  return { runAction, isPending, error };
}
