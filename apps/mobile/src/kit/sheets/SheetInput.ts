import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { TextInput } from "react-native";

/** Tells the sheet to rise with the keyboard. It takes the props of a TextInput. */
export const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;
