// BottomSheetTextInput calls a native-only API on blur.
export { TextInput as SheetTextInput } from "react-native";
