import { selectPrinterAsync, type Printer } from "expo-print";
import { Platform } from "react-native";
import { hasErrorCode } from "../error-code";

/** Only iOS has a printer picker, and only iOS can print with no dialog. */
export const CAN_SELECT_PRINTER = Platform.OS === "ios";

/** Resolves with `null` if the user cancels the picker. */
export async function selectPrinter(): Promise<Printer | null> {
  try {
    return await selectPrinterAsync();
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELED")) return null;
    throw error;
  }
}
