export { ensureTestStack as setup } from "../support/ensure-test-stack";
