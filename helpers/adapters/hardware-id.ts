import { getAndroidId, getIosIdForVendorAsync } from "expo-application";
import { Platform } from "react-native";

export async function getHardwareId(): Promise<string | null> {
  return Platform.OS === "android" ? getAndroidId() : getIosIdForVendorAsync();
}
