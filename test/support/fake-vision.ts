import type { FakeVisionMode } from "@/dev/fakes/fake-vision-server";
import { devServerUrl } from "./test-stack";

export async function setVisionMode(mode: FakeVisionMode) {
  await fetch(`${devServerUrl}/vision/mode`, { method: "POST", body: new URLSearchParams({ mode }) });
}
