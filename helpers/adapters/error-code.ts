/** Expo modules reject with an error whose `code` names the native exception. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}
