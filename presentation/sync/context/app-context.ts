import { createContext, type ComponentType } from "react";
import type { PushService } from "@/core/kitchen/models/push-service";
import type { Billing } from "@/core/restaurant/models/billing";
import type { DeferredBackend } from "@/core/sync/deferred-backend";
import type { SyncClient } from "@/core/sync/sync-client";
import type { SpeechRecognizer } from "@/core/voice/models/speech-recognizer";
import { useRequiredContext } from "./use-required-context";

/** What an entry point passes to `startApp`. An absent optional service disables its feature. */
export interface AppServices {
  backend: DeferredBackend;
  /** The base URL of the HTTP Functions, with no trailing slash. */
  functionsUrl: string;
  createPushService?: (syncClient: SyncClient) => PushService;
  billing?: Billing;
  speechRecognizer?: SpeechRecognizer;
  /** Rendered beneath the sign-in form. */
  SignInFooter?: ComponentType;
}

export const AppContext = createContext<{ services: AppServices; syncClient: SyncClient } | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(AppContext).services;
}

export function useSyncClient(): SyncClient {
  return useRequiredContext(AppContext).syncClient;
}
