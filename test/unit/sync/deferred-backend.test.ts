import { delay } from "es-toolkit";
import { expect, test, vi } from "vitest";
import { createDeferredBackend } from "@/core/sync/deferred-backend";
import { MemoryBackend } from "../../support/memory-backend";
import { MemoryRestaurant } from "../../support/memory-restaurant";

function createMemoryBackend() {
  return new MemoryBackend(new MemoryRestaurant(), "waiter");
}

test("a call before connect does not create the backend", async () => {
  const createBackend = vi.fn(createMemoryBackend);
  void createDeferredBackend(createBackend).signOut();
  await delay(0);
  expect(createBackend).not.toHaveBeenCalled();
});

test("repeated connect calls create one backend", async () => {
  const createBackend = vi.fn(createMemoryBackend);
  const backend = createDeferredBackend(createBackend);
  backend.connect();
  backend.connect();
  await backend.signOut();
  expect(createBackend).toHaveBeenCalledOnce();
});

test("connect forwards the waiting calls in order", async () => {
  const backend = createDeferredBackend(createMemoryBackend);
  const listener = vi.fn();
  backend.subscribeToUserId(listener);
  const signIns = [backend.signIn("owner"), backend.signIn("kitchen")];
  backend.connect();
  await Promise.all(signIns);
  expect(listener.mock.calls.flat()).toEqual(["waiter", "owner", "kitchen"]);
});

test("a subscription that is cancelled before connect never starts", async () => {
  const backend = createDeferredBackend(createMemoryBackend);
  const listener = vi.fn();
  const unsubscribe = backend.subscribeToUserId(listener);
  unsubscribe();
  backend.connect();
  await backend.signOut();
  expect(listener).not.toHaveBeenCalled();
});

test("a subscription that is cancelled after connect stops at once", async () => {
  const backend = createDeferredBackend(createMemoryBackend);
  const listener = vi.fn();
  const unsubscribe = backend.subscribeToUserId(listener);
  backend.connect();
  await backend.signIn("owner");
  unsubscribe();
  await backend.signOut();
  expect(listener).toHaveBeenLastCalledWith("owner");
});
