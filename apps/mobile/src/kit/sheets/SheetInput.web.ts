// The sheet's own input calls a focus API that browsers lack, and they move the page themselves.
export { TextInput as SheetInput } from "react-native";
