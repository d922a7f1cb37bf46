import { Storage } from "expo-sqlite/kv-store";
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";

// The React Native build of firebase/auth exports this function, but the package's typings omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(Storage);
