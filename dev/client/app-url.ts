import Constants from "expo-constants";

/** The address of the bundler that served this app. */
export function getAppUrl(): URL {
  return new URL(`http://${Constants.expoConfig?.hostUri}`);
}
