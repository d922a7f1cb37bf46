import { EventEmitter } from "node:events";
import { setImmediate } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { startListeningSession, type SpeechModule } from "@/helpers/adapters/speech/listening-session";

function startSession({ granted = true, installedLocales = ["en-IN"] } = {}) {
  const events = new EventEmitter();
  const speechModule = {
    start: vi.fn(),
    abort: vi.fn(),
    requestPermissionsAsync: async () => ({ granted }),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales }),
    addListener(name: string, listener: () => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  const request = { languageTag: "en-IN", hints: ["Idli"], onTranscript: vi.fn(), onEnd: vi.fn() };
  const session = startListeningSession(Promise.resolve(speechModule as unknown as SpeechModule), request);
  return { events, speechModule, request, session };
}

describe("startListeningSession", () => {
  it.each([
    [["en-IN"], true],
    [["en-US"], false],
  ])(
    "with %s installed, sets on-device recognition to %s",
    async (installedLocales, requiresOnDeviceRecognition) => {
      const { speechModule } = startSession({ installedLocales });
      await setImmediate();

      expect(speechModule.start).toHaveBeenCalledWith(
        expect.objectContaining({ requiresOnDeviceRecognition }),
      );
    },
  );

  it("appends each result to the final results before it", async () => {
    const { events, request } = startSession();
    await setImmediate();

    events.emit("result", { isFinal: false, results: [{ transcript: "to" }] });
    events.emit("result", { isFinal: true, results: [{ transcript: "two idli" }] });
    events.emit("result", { isFinal: false, results: [{ transcript: " one chai" }] });

    expect(request.onTranscript).toHaveBeenLastCalledWith("two idli one chai");
  });

  it.each([
    ["network", "network"],
    ["no-speech", null],
    ["busy", "unknown"],
  ])("reports the error %s as %s", async (error, expectedFailure) => {
    const { events, request } = startSession();
    await setImmediate();

    events.emit("error", { error });
    events.emit("end");

    expect(request.onEnd.mock.calls).toEqual([[expectedFailure]]);
  });

  it("reports a refused permission", async () => {
    const { request } = startSession({ granted: false });
    await setImmediate();

    expect(request.onEnd).toHaveBeenCalledWith("denied");
  });

  it("does not record after an abort during the permission request", async () => {
    const { session, speechModule } = startSession();

    session.abort();
    await setImmediate();

    expect(speechModule.start).not.toHaveBeenCalled();
  });
});
