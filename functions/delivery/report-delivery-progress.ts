import type { Commit } from "../effects/commit-effect";
import type { FunctionServices } from "../services";

export async function reportDeliveryProgress(_services: FunctionServices, _commit: Commit): Promise<void> {}
