export async function getHardwareId(): Promise<string | null> {
  return null;
}
