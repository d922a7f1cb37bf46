import type { FunctionServices } from "../services";

export async function recheckUpiRequests(_services: FunctionServices): Promise<void> {}
