import { ensureTestStacks } from "../support/ensure-test-stacks";

export default function setUpServerTests() {
  return ensureTestStacks();
}
