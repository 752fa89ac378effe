import { StyleSheet } from "react-native";

import { space } from "@photo-vault/design";

export const faceStyles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  figure: { fontSize: 52, lineHeight: 64 },
});
