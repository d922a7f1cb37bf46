import { afterEach } from "vitest";
import { getTestServices } from "../support/test-stack";

afterEach(() => getTestServices().clock.setTime(null));
