import type { FunctionServices } from "../services";

export async function pollDeliveryLinks(_services: FunctionServices): Promise<void> {}
