import { useRef } from "react";

/**
 * Wraps `submit` so that it runs again only after it has thrown. A sheet needs this because a second tap can
 * arrive between a successful submission and the unmount.
 */
export function useSubmitOnce<Input = void>(
  submit: (input: Input) => unknown,
): (input: Input) => Promise<void> {
  const hasSubmittedRef = useRef(false);
  return async (input) => {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    try {
      await submit(input);
    } catch (error) {
      hasSubmittedRef.current = false;
      throw error;
    }
  };
}
