import type { FunctionServices } from "@/functions/services";
import type { UserIds } from "./seed-restaurant";

export async function seedDemoHistory(_services: FunctionServices, _userIds: UserIds): Promise<void> {}
