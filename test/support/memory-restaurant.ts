import { unwrapOutcome, type Command, type Outcome } from "@/core/common/command";
import type { Role } from "@/core/common/permissions";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import { MemorySource } from "@/dev/demo/memory-source";
import { createRestaurantWithStaff } from "@/dev/demo/create-restaurant";
import { createDeviceCommandPlanner } from "@/functions/commands/plan-device-command";
import { addSampleData, createTestId } from "./sample-data";

const USER_IDS = {
  owner: "owner",
  manager: "manager",
  captain: "captain",
  waiter: "waiter",
  kitchen: "kitchen",
};

/** Runs the server's command pipeline over in-memory documents. Each user's id is the name of their role. */
export class MemoryRestaurant extends MemorySource {
  readonly id = "restaurant";
  /** Friday 8 January 2027, 13:00 in Mumbai. */
  now = Date.parse("2027-01-08T13:00:00+05:30");
  /** Stands in for the precondition with which Firestore refuses to create an existing document. */
  checksCreatedIds = true;
  private sequence = 0;

  constructor(fields: Partial<Restaurant> = {}) {
    super();
    this.writeDocuments((transaction) => {
      createRestaurantWithStaff(transaction, { ...fields, id: this.id }, USER_IDS);
      addSampleData(transaction);
    });
  }

  /** Returns the outcome, whether applied or rejected. */
  tryCommand<Payload, Result, Input>(
    userId: Role | (string & {}),
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
    issuedAt = this.now,
  ) {
    this.sequence += 1;
    const envelope = {
      id: createTestId(),
      restaurantId: this.id,
      deviceId: "device",
      sequence: this.sequence,
      type: command.type,
      payload,
      issuedAt,
    };
    const { result, changes } = createDeviceCommandPlanner(
      userId,
      envelope,
      this.now,
    )(this, this.checksCreatedIds);
    this.applyChanges(changes);
    return result as Outcome<Result>;
  }

  /** Returns the result, or throws the `RejectionError`, whose message contains the rejection code. */
  runCommand<Payload, Result, Input>(
    userId: Role | (string & {}),
    command: Command<Payload, Result, Input>,
    payload: NoInfer<Input>,
    issuedAt = this.now,
  ) {
    return unwrapOutcome(this.tryCommand(userId, command, payload, issuedAt));
  }
}
