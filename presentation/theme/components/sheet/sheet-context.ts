import { createContext } from "react";

/** True inside a bottom sheet, where a text input must report its focus to the sheet. */
export const IsInBottomSheetContext = createContext(false);
