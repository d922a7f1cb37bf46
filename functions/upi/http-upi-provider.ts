import type { UpiProvider } from "./upi-provider";

export function createHttpUpiProvider(_baseUrl: string, _apiKey: string): UpiProvider {
  return { name: "UpiProvider" };
}
