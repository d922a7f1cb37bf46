import type { Collection, Entity } from "@/core/common/collection";
import { unwrapOutcome, type Command, type CommandEnvelope, type Outcome } from "@/core/common/command";
import type { Role } from "@/core/common/permissions";
import type { Procedure } from "@/core/common/procedure";
import { createQuery } from "@/core/common/query";
import type { Transaction } from "@/core/common/transaction";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import { getDemoEmail } from "@/dev/demo/demo-logins";
import type { UserIds } from "@/dev/demo/create-restaurant";
import { seedRestaurant } from "@/dev/demo/seed-restaurant";
import { executeDeviceCommand } from "@/functions/commands/execute-device-commands";
import { dispatchProcedure } from "@/functions/procedures/dispatch-procedure";
import { readQuery } from "@/functions/store/read-query";
import { runTransaction } from "@/functions/store/run-transaction";
import { addSampleData, createTestId } from "./sample-data";
import { getTestServices } from "./test-stack";

/** Calls a procedure's server code in this process, and throws its rejection. */
export async function runProcedure<Input, Output>(
  userId: string | undefined,
  procedure: Procedure<Input, Output>,
  input: NoInfer<Input>,
  restaurantId: string | null = null,
) {
  const origin = { userId, ipAddress: createTestId() };
  return unwrapOutcome(
    await dispatchProcedure(getTestServices(), origin, { name: procedure.name, restaurantId, input }),
  ) as Output;
}

/**
 * An isolated restaurant on the emulators, with one user per role. Its commands run the server code in this
 * process, because the Functions emulator would start a process for each concurrent call.
 */
export class EmulatorRestaurant {
  readonly services = getTestServices();

  constructor(
    readonly id: string,
    readonly userIds: UserIds,
  ) {}

  static async createEmpty(fields: Partial<Restaurant> = {}) {
    const id = createTestId();
    return new EmulatorRestaurant(id, await seedRestaurant(getTestServices(), { ...fields, id }));
  }

  static async createWithSampleData(fields: Partial<Restaurant> = {}) {
    const restaurant = await EmulatorRestaurant.createEmpty(fields);
    await restaurant.writeDocuments(addSampleData);
    return restaurant;
  }

  getEmail(role: Role) {
    return getDemoEmail(role, this.id);
  }

  /** Arranges state directly, bypassing commands and the ledger. */
  writeDocuments<Result>(body: (transaction: Transaction) => Result) {
    return runTransaction(this.services, this.id, body);
  }

  listDocuments<T extends Entity>(collection: Collection<T>) {
    return readQuery(this.services, this.id, createQuery(collection));
  }

  getDocument<T extends Entity>(collection: Collection<T>, id: string) {
    return this.writeDocuments((transaction) => transaction.getOrReject(collection, id));
  }

  /** Each envelope comes from a new device. */
  buildEnvelope<Payload, Result, Input>(
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
  ): CommandEnvelope {
    const issuedAt = this.services.clock.getTime();
    return {
      id: createTestId(),
      restaurantId: this.id,
      deviceId: createTestId(),
      sequence: 1,
      type: command.type,
      payload,
      issuedAt,
    };
  }

  sendEnvelope(role: Role, envelope: CommandEnvelope) {
    return executeDeviceCommand(this.services, this.userIds[role], envelope);
  }

  /** Returns the outcome, whether applied or rejected. */
  tryCommand<Payload, Result, Input>(
    role: Role,
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
  ) {
    return this.sendEnvelope(role, this.buildEnvelope(command, payload)) as Promise<Outcome<Result>>;
  }

  /** Returns the result, or throws the `RejectionError`, whose message contains the rejection code. */
  async runCommand<Payload, Result, Input>(
    role: Role,
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
  ) {
    return unwrapOutcome(await this.tryCommand(role, command, payload));
  }

  runProcedure<Input, Output>(role: Role, procedure: Procedure<Input, Output>, input: NoInfer<Input>) {
    return runProcedure(this.userIds[role], procedure, input, this.id);
  }
}
